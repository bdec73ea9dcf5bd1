import { type ReactElement, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Menu } from 'react-native-paper'

import { Glyph } from '@/components/ui/glyph'
import { GlyphButton } from '@/components/ui/glyph-button'
import { useAddActions } from '@/hooks/use-add-actions'

export const AddMenu = (): ReactElement => {
  const { t } = useTranslation()
  const actions = useAddActions()
  const [isOpen, setOpen] = useState(false)
  const close = useCallback(() => setOpen(false), [])
  return (
    <View>
      <GlyphButton
        filled
        glyph='plus'
        label={t('library.add')}
        aria-expanded={isOpen}
        testID='library-add'
        onPress={() => setOpen(true)}
      />
      {/* A closed Menu plays its exit on mounting, and sticks shut if opened meanwhile. */}
      {isOpen && (
        <View className='absolute inset-0'>
          <Menu
            visible
            onDismiss={close}
            overlayAccessibilityLabel={t('common.close')}
            anchor={<View className='h-12 w-11' />}
            anchorPosition='bottom'
            contentStyle={{ borderRadius: 16, minWidth: 208 }}>
            {actions.map(({ id, glyph, label, run }) => (
              <Menu.Item
                key={id}
                title={label}
                accessibilityLabel={label}
                leadingIcon={({ size }) => <Glyph name={glyph} size={size} />}
                testID={`add-${id}`}
                onPress={() => {
                  close()
                  run()
                }}
              />
            ))}
          </Menu>
        </View>
      )}
    </View>
  )
}
