import type { ReactElement } from 'react'
import { ActivityIndicator, Pressable, View } from 'react-native'
import { Switch } from 'react-native-paper'

import type { Setting } from '@/@types/settings'
import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'
import { usePalette } from '@/hooks/ui/use-palette'

export const ROW =
  'min-h-14 flex-row items-center gap-3 border-b border-line px-4 py-2'

export const SettingRow = ({ setting }: { setting: Setting }): ReactElement => {
  const { id, icon, title, hint, value, colorHex, busy, kind } = setting
  const palette = usePalette()
  const tone = kind === 'action' ? 'accent' : undefined
  const content = (
    <>
      <Icon name={icon} tone={tone} />
      <View className='flex-1'>
        <Label tone={tone}>{title}</Label>
        {hint !== undefined && (
          <Label kind='caption' tone='muted'>
            {hint}
          </Label>
        )}
      </View>
      {value !== undefined && (
        <Label tone='muted' className='max-w-[50%] text-right'>
          {value}
        </Label>
      )}
      {colorHex !== undefined && (
        <View
          className='size-5 rounded-full border border-outline'
          style={{ backgroundColor: colorHex }}
        />
      )}
      {busy && <ActivityIndicator aria-hidden color={palette.accent} />}
      {kind === 'link' && <Icon name='chevron-right' />}
      {kind === 'switch' && (
        // The whole row is the control, and this only shows its state.
        <View aria-hidden pointerEvents='none'>
          <Switch value={setting.isOn} />
        </View>
      )}
    </>
  )

  const shared = { testID: `setting-${id}`, 'aria-busy': busy }
  return kind === undefined ? (
    <View accessible className={ROW} {...shared}>
      {content}
    </View>
  ) : (
    <Pressable
      role={kind === 'switch' ? 'switch' : 'button'}
      aria-checked={kind === 'switch' ? setting.isOn : undefined}
      disabled={busy}
      className={`${ROW} active:bg-sunken`}
      onPress={setting.onPress}
      {...shared}>
      {content}
    </Pressable>
  )
}
