import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import Constants from 'expo-constants'
import { Image } from 'expo-image'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, Pressable, View } from 'react-native'

import type { Credit } from '@/@types/settings'
import { ROW } from '@/components/settings/setting-row'
import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'
import { Sheet } from '@/components/ui/sheet'
import { NotLoaded } from '@/components/ui/state-message'
import { useLoaded } from '@/hooks/ui/use-loaded'
import { readCredits } from '@/services/settings/credits.service'

const Introduction = (): ReactElement => {
  const { t } = useTranslation()
  const { name, version } = Constants.expoConfig ?? {}
  return (
    <>
      <View className='items-center gap-1 px-4 pb-8 pt-2'>
        <Image
          source={require('@/assets/icons/rounded.png')}
          alt=''
          style={{ width: 72, height: 72, marginBottom: 8 }}
        />
        <Label kind='heading'>{name}</Label>
        <Label selectable tone='muted'>
          {t('settings.about.version', { version })}
        </Label>
        <Label className='max-w-sm pt-2 text-center'>
          {t('settings.about.promise')}
        </Label>
      </View>
      <Label role='heading' kind='control' tone='accent' className='px-4'>
        {t('settings.about.licences')}
      </Label>
    </>
  )
}

export const AboutPage = (): ReactElement => {
  const { value: credits, reload } = useLoaded(readCredits)
  const [shown, setShown] = useState<Credit | null>(null)
  return (
    <>
      <FlatList
        data={credits}
        contentContainerClassName='w-full max-w-2xl self-center'
        windowSize={5}
        ListHeaderComponent={Introduction}
        ListEmptyComponent={
          <NotLoaded failed={credits === null} onRetry={reload} />
        }
        renderItem={({ item }) => (
          <Pressable
            role='button'
            className={`${ROW} active:bg-sunken`}
            onPress={() => setShown(item)}>
            <View className='flex-1'>
              <Label>{item.name}</Label>
              <Label kind='caption' tone='muted'>
                {item.licence}
              </Label>
            </View>
            <Icon name='chevron-right' />
          </Pressable>
        )}
      />
      {shown && (
        <Sheet title={shown.name} onClose={() => setShown(null)}>
          <BottomSheetScrollView>
            <Label kind='caption' className='px-4 pb-4'>
              {shown.text}
            </Label>
          </BottomSheetScrollView>
        </Sheet>
      )}
    </>
  )
}
