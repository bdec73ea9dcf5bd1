import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { PaperSize, Template } from '@/@types/notebook'
import { ChoiceTile } from '@/components/notebook/choice-tile'
import { TemplateMiniature } from '@/components/notebook/page-miniature'
import { Label } from '@/components/ui/label'
import { PAPERS, TEMPLATES } from '@/constants/notebook'
import { isRuling } from '@/utils/notebook/template-marks.helpers'

const ROOM = { width: 80, height: 104 }

interface TemplateTilesProps {
  paperSize: PaperSize
  /** Given where the choice stays on screen. */
  chosen?: Template
  onChoose: (template: Template) => void
}

/** One tile for each template, for a row that wraps. */
export const TemplateTiles = ({
  paperSize,
  chosen,
  onChoose,
}: TemplateTilesProps): ReactElement[] => {
  const { t } = useTranslation()
  const paper = PAPERS[paperSize]
  // A whole page of dots, this small, looks like a grid.
  const corner = { width: paper.width / 4, height: paper.height / 4 }
  return TEMPLATES.map((template) => {
    const name = t(`notebook.templates.${template}`)
    return (
      <ChoiceTile
        key={template}
        label={name}
        checked={chosen && chosen === template}
        className='w-1/3 pt-2 sm:w-1/5'
        onPress={() => onChoose(template)}>
        <TemplateMiniature
          template={template}
          paper={isRuling(template) ? corner : paper}
          room={ROOM}
        />
        <Label kind='caption' className='text-center'>
          {name}
        </Label>
      </ChoiceTile>
    )
  })
}
