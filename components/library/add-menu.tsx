import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Menu } from 'react-native-paper'

import { Glyph } from '@/components/ui/glyph'
import { GlyphButton } from '@/components/ui/glyph-button'
import { useAddActions } from '@/hooks/use-add-actions'

export const AddMenu = (): ReactElement => {
  const { t } = useTranslation()
  const actions = useAddActions()
  const [isOpen, setOpen] = useState(false)
  return (
    <Menu
      visible={isOpen}
      onDismiss={() => setOpen(false)}
      overlayAccessibilityLabel={t('common.close')}
      anchorPosition='bottom'
      contentStyle={{ borderRadius: 16, marginTop: 4, minWidth: 208 }}
      anchor={
        <GlyphButton
          filled
          glyph='plus'
          label={t('library.add')}
          aria-expanded={isOpen}
          testID='library-add'
          onPress={() => setOpen(true)}
        />
      }>
      {actions.map(({ id, glyph, label, run }) => (
        <Menu.Item
          key={id}
          title={label}
          accessibilityLabel={label}
          leadingIcon={({ size }) => <Glyph name={glyph} size={size} />}
          testID={`add-${id}`}
          onPress={() => {
            setOpen(false)
            run()
          }}
        />
      ))}
    </Menu>
  )
}
