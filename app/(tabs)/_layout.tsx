import { Tabs, useIsFocused } from 'expo-router'
import type { PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Icon } from '@/components/ui/icon'
import { FONTS } from '@/constants/theme'
import { useHasBeenVisited } from '@/hooks/library/use-has-been-visited'
import { usePalette } from '@/hooks/ui/use-palette'

const TABS = [
  { route: 'index', name: 'library', icon: 'bookshelf' },
  { route: 'sync', name: 'sync', icon: 'cloud-sync-outline' },
  { route: 'settings', name: 'settings', icon: 'cog-outline' },
] as const

/** A browser only stacks the tabs, which leaves those behind in a keyboard's reach. */
const HiddenWhenBehind = ({ children }: PropsWithChildren): ReactElement => (
  <View className={useIsFocused() ? 'flex-1' : 'invisible flex-1'}>
    {children}
  </View>
)

const TabsLayout = (): ReactElement | null => {
  const { t } = useTranslation()
  const palette = usePalette()
  const { bottom } = useSafeAreaInsets()
  // A resumed reader is spared the tabs, and the Library's work with them.
  if (!useHasBeenVisited()) return null
  return (
    <Tabs
      screenLayout={({ children }) =>
        Platform.OS === 'web' ? (
          <HiddenWhenBehind>{children}</HiddenWhenBehind>
        ) : (
          children
        )
      }
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelStyle: { fontFamily: FONTS.strong, fontSize: 13 },
        tabBarStyle: {
          height: 58 + bottom,
          backgroundColor: palette.ground,
          borderColor: palette.line,
        },
      }}>
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarAccessibilityLabel: t(`common.tabs.${name}`),
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} tone={focused ? 'accent' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  )
}

export default TabsLayout
