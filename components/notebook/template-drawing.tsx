import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Svg, { Path, Text } from 'react-native-svg'

import type { Rect, Size } from '@/@types/geometry'
import type { Template } from '@/@types/notebook'
import { TEMPLATE_LABEL } from '@/constants/notebook'
import { FONTS } from '@/constants/theme'
import { templateArt } from '@/utils/notebook/template-art.helpers'

interface TemplateDrawingProps extends Rect {
  template: Template
  paper: Size
  /** Thickens the lines, which a thumbnail would otherwise lose. */
  weight?: number
}

/** Fills its parent with one rectangle of a template. */
export const TemplateDrawing = memo(function TemplateDrawing({
  template,
  paper,
  weight = 1,
  ...area
}: TemplateDrawingProps): ReactElement | null {
  const { t } = useTranslation()
  const { paths, labels } = templateArt(template, paper, area)
  if (paths.length === 0) return null
  return (
    <Svg
      width='100%'
      height='100%'
      viewBox={`${area.x} ${area.y} ${area.width} ${area.height}`}
      preserveAspectRatio='none'>
      {paths.map(({ path, color, lineWidth, dash }, index) =>
        lineWidth === undefined ? (
          <Path key={index} d={path} fill={color} />
        ) : (
          <Path
            key={index}
            d={path}
            fill='none'
            stroke={color}
            strokeWidth={lineWidth * weight}
            strokeLinecap='round'
            strokeDasharray={dash}
          />
        ),
      )}
      {labels.map(({ label, x, y }) => (
        <Text
          key={label}
          x={x}
          y={y}
          fill={TEMPLATE_LABEL.color}
          fontSize={TEMPLATE_LABEL.size}
          fontFamily={FONTS.strong}>
          {t(`notebook.labels.${label}`)}
        </Text>
      ))}
    </Svg>
  )
})
