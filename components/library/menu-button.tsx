import { type ReactElement, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { Menu } from 'react-native-paper'

import { type Choice, ChoiceRow } from '@/components/library/choice-row'
import type { GlyphName } from '@/components/ui/glyph'
import { GlyphButton } from '@/components/ui/glyph-button'
import { useBackButton } from '@/hooks/use-back-button'

interface OpenMenuProps {
  /** Starts each choice's test id. */
  name: string
  choices: Choice[]
  onClose: () => void
}

// The menu measures itself again whenever its anchor is a new element.
const ANCHOR = <View className='h-12 w-11' />

const OpenMenu = ({ name, choices, onClose }: OpenMenuProps): ReactElement => {
  const { t } = useTranslation()
  useBackButton(onClose)
  return (
    <View className='absolute inset-0'>
      <Menu
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        anchor={ANCHOR}
        anchorPosition='bottom'
        contentStyle={{ borderRadius: 16, minWidth: 208, maxWidth: 320 }}>
        {choices.map((choice) => (
          <ChoiceRow
            key={choice.id}
            {...choice}
            id={`${name}-${choice.id}`}
            run={() => {
              onClose()
              choice.run()
            }}
          />
        ))}
      </Menu>
    </View>
  )
}

interface MenuButtonProps extends Omit<OpenMenuProps, 'onClose'> {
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
      {/* A closed Menu plays its exit on mounting, and sticks shut if opened meanwhile. */}
      {isOpen && <OpenMenu name={name} choices={choices} onClose={close} />}
    </View>
  )
}
