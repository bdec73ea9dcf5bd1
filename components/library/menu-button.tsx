import { type ReactElement, useCallback, useState } from 'react'
import { Keyboard, View } from 'react-native'

import type { IconName } from '@/@types/ui'
import { ChoiceMenu, type ChoiceMenuProps } from '@/components/ui/choice-menu'
import { IconButton } from '@/components/ui/icon-button'

interface MenuButtonProps extends Omit<ChoiceMenuProps, 'onClose'> {
  icon: IconName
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
      <IconButton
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
