import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Menu } from 'react-native-paper'

import { type Choice, ChoiceRow } from '@/components/ui/choice-row'
import { useBackButton } from '@/hooks/ui/use-back-button'
import { useTapShield } from '@/hooks/ui/use-tap-shield'

export interface ChoiceMenuProps {
  /** Starts each choice's test id. */
  name: string
  choices: Choice[]
  onClose: () => void
}

// The menu measures itself again whenever its anchor is a new element.
const ANCHOR = <View className='h-12 w-11' />

/**
 * A menu at its parent's place, open for as long as it is mounted. Paper's Menu,
 * mounted closed, plays its exit and sticks shut if it is opened meanwhile.
 */
export const ChoiceMenu = ({
  name,
  choices,
  onClose,
}: ChoiceMenuProps): ReactElement => {
  const { t } = useTranslation()
  useBackButton(onClose)
  useTapShield()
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
