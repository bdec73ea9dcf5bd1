import type { ReactElement } from 'react'
import { Text, type TextProps } from 'react-native'
import { tv, type VariantProps } from 'tailwind-variants'

const label = tv({
  variants: {
    kind: {
      title: 'font-strong text-2xl',
      heading: 'font-strong text-lg',
      strong: 'font-strong text-base',
      body: 'font-body text-base',
      control: 'font-strong text-sm',
      caption: 'font-body text-sm',
    },
    tone: {
      content: 'text-content',
      muted: 'text-muted',
      accent: 'text-accent',
      inverse: 'text-inverse',
      danger: 'text-danger',
      success: 'text-success',
    },
  },
  defaultVariants: { kind: 'body', tone: 'content' },
})

type LabelProps = TextProps & VariantProps<typeof label>

/** All of the app's text. */
export const Label = ({
  kind,
  tone,
  className,
  ...props
}: LabelProps): ReactElement => (
  <Text className={label({ kind, tone, className })} {...props} />
)
