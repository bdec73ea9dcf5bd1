import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { PenTool } from '@/@types/ink'
import type { Setting } from '@/@types/settings'
import { LANGUAGE_NAMES } from '@/constants/languages'
import { USAGE_ADDRESS } from '@/constants/usage'
import {
  updatePreferences,
  usePreferences,
} from '@/controllers/stores/settings.store'
import { useTools } from '@/controllers/stores/tools.store'
import { useStorageRows } from '@/hooks/settings/use-storage-rows'

export type SettingsSheet = 'language' | PenTool

interface SettingGroup {
  title: string
  settings: Setting[]
}

/** Everything that the Settings screen lists, in its order. */
export const useSettingGroups = (
  openSheet: (sheet: SettingsSheet) => void,
): SettingGroup[] => {
  const { t } = useTranslation()
  const { language, edgeTap, usageData } = usePreferences()
  const nibs = useTools((tools) => tools.nibs)
  const storageRows = useStorageRows()
  return [
    {
      title: t('settings.groups.general'),
      settings: [
        {
          id: 'language',
          kind: 'link',
          icon: 'translate',
          title: t('settings.language'),
          value: language
            ? LANGUAGE_NAMES[language]
            : t('settings.deviceLanguage'),
          onPress: () => openSheet('language'),
        },
        {
          id: 'edge-tap',
          kind: 'switch',
          icon: 'gesture-tap',
          title: t('settings.edgeTap'),
          hint: t('settings.edgeTapHint'),
          isOn: edgeTap,
          onPress: () => updatePreferences({ edgeTap: !edgeTap }),
        },
      ],
    },
    {
      title: t('settings.groups.tools'),
      settings: (Object.keys(nibs) as PenTool[]).map((tool) => ({
        id: tool,
        kind: 'link',
        icon: tool === 'highlighter' ? 'marker' : 'pen',
        title: t(`ink.tools.${tool}`),
        value: t('ink.millimetres', { mm: nibs[tool].widthMm }),
        colorHex: nibs[tool].colorHex,
        onPress: () => openSheet(tool),
      })),
    },
    { title: t('settings.groups.storage'), settings: storageRows },
    {
      title: t('settings.groups.app'),
      settings: [
        {
          id: 'usage-data',
          kind: 'switch',
          icon: 'chart-box-outline',
          title: t('settings.usageData'),
          hint: t(`settings.usageData${USAGE_ADDRESS ? 'Hint' : 'Unused'}`),
          isOn: usageData,
          onPress: () => updatePreferences({ usageData: !usageData }),
        },
        {
          id: 'about',
          kind: 'link',
          icon: 'information-outline',
          title: t('settings.about.title'),
          onPress: () => router.navigate('/about'),
        },
      ],
    },
  ]
}
