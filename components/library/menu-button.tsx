import { type ReactElement, useCallback, useState } from 'react'
import { Keyboard, View } from 'react-native'

import { ChoiceMenu, type ChoiceMenuProps } from '@/components/ui/choice-menu'
import type { GlyphName } from '@/components/ui/glyph'
import { GlyphButton } from '@/components/ui/glyph-button'

interface MenuButtonProps extends Omit<ChoiceMenuProps, 'onClose'> {
  glyph: GlyphName
  label: string
  filled?: boolean
}

/** A button with a menu, which scrolls where the screen is too low for it. */
export const MenuButton = ({
  name,
  choices,
  ...button
}: MenuButtonProps): ReactElement => {
  const [isOpen, setOpen] = useState(false)
  const close = useCallback(() => setOpen(false), [])
  return (
    <View>
      <GlyphButton
        {...button}
        aria-expanded={isOpen}
        testID={`library-${name}`}
        onPress={() => {
          Keyboard.dismiss()
          setOpen(true)
        }}
      />
      {isOpen && <ChoiceMenu name={name} choices={choices} onClose={close} />}
    </View>
  )
}
