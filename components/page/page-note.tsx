import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PageProblem } from '@/@types/open-document'
import { Label } from '@/components/ui/label'
import { PALETTES } from '@/constants/theme'

const MESSAGES = {
  badPage: 'page.damaged',
  damaged: 'page.damaged',
  fileMissing: 'page.fileMissing',
  engineFailed: 'page.retrying',
  needsPassword: null,
  tooLarge: null,
  dropped: null,
} as const

// Paper is white in the dark scheme too.
const INK = { color: PALETTES.light.muted }

interface PageNoteProps {
  page: number
  zoom: number
  problem?: PageProblem
}

/** What blank paper shows: the page's number, and why it stays blank. */
export const PageNote = ({
  page,
  zoom,
  problem,
}: PageNoteProps): ReactElement => {
  const { t } = useTranslation()
  const message = problem && MESSAGES[problem]
  return (
    <View
      className='w-72 items-center gap-2'
      style={{ transform: [{ scale: 1 / zoom }] }}>
      <Label kind='title' style={INK}>
        {page + 1}
      </Label>
      {message && (
        <Label className='text-center' style={INK}>
          {t(message)}
        </Label>
      )}
    </View>
  )
}
