import { type ReactElement, useState } from 'react'
import { ScrollView, View } from 'react-native'

import { PenStyleSheet } from '@/components/ink/pen-style-sheet'
import { LanguageSheet } from '@/components/settings/language-sheet'
import { SettingRow } from '@/components/settings/setting-row'
import { Label } from '@/components/ui/label'
import {
  type SettingsSheet,
  useSettingGroups,
} from '@/hooks/settings/use-setting-groups'

export const SettingsList = (): ReactElement => {
  const [sheet, setSheet] = useState<SettingsSheet | null>(null)
  const groups = useSettingGroups(setSheet)
  const close = (): void => setSheet(null)
  return (
    <>
      <ScrollView contentContainerClassName='w-full max-w-2xl gap-6 self-center pb-6'>
        {groups.map(({ title, settings }) => (
          <View key={settings[0].id}>
            <Label role='heading' kind='control' tone='accent' className='px-4'>
              {title}
            </Label>
            {settings.map((setting) => (
              <SettingRow key={setting.id} setting={setting} />
            ))}
          </View>
        ))}
      </ScrollView>
      {sheet === 'language' ? (
        <LanguageSheet onClose={close} />
      ) : (
        sheet && <PenStyleSheet tool={sheet} onClose={close} />
      )}
    </>
  )
}
