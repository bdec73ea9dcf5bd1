import { memo, type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'

import type { ImportJob } from '@/@types/library'
import { ItemTitle } from '@/components/title/item-title'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import { useImportsStore } from '@/controllers/stores/imports.store'

/** For each problem, its message and the hint under it. */
const WORDING = {
  notPdf: ['cannotOpen', 'cannotOpenHint'],
  incomplete: ['cannotOpen', 'incompleteHint'],
  damaged: ['cannotOpen', 'cannotOpenHint'],
  tooLarge: ['tooLarge', 'tooLargeHint'],
  diskFull: ['diskFull', 'diskFullHint'],
  copyFailed: ['copyFailed', 'copyFailedHint'],
  interrupted: ['interrupted', 'interruptedHint'],
  noDatabase: ['noDatabase', 'noDatabaseHint'],
} as const

interface ProblemProps extends Pick<ImportJob, 'name' | 'reason'> {
  problem: keyof typeof WORDING
}

const Problem = ({ name, problem, reason }: ProblemProps): ReactElement => {
  const { t } = useTranslation()
  const { message, hint } = reason ?? {
    message: t(`library.arrival.${WORDING[problem][0]}`),
    hint: t(`library.arrival.${WORDING[problem][1]}`),
  }
  // The role speaks for itself only in a browser.
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${message}: ${name}`),
    [message, name],
  )
  return (
    <View role='alert' className='flex-1'>
      <Label kind='strong' tone='danger'>
        {message}
      </Label>
      <ItemTitle title={name} kind='control' lines={2} />
      <Label kind='caption' tone='muted'>
        {hint}
      </Label>
    </View>
  )
}

const Progress = ({
  name,
  receivedBytes,
  totalBytes,
}: ImportJob): ReactElement => {
  const { t } = useTranslation()
  const share = totalBytes ? Math.min(1, (receivedBytes ?? 0) / totalBytes) : 0
  const status = (): string => {
    if (receivedBytes === null) return t('library.arrival.waiting')
    if (!totalBytes)
      return t('library.arrival.megabytes', { amount: receivedBytes / 1e6 })
    if (share === 1) return t('library.arrival.checking')
    return t('library.arrival.share', { share })
  }
  return (
    <View
      accessible
      role='progressbar'
      aria-label={name}
      aria-valuetext={status()}
      className='flex-1 gap-1.5'>
      <View className='flex-row gap-3'>
        <ItemTitle title={name} kind='control' className='flex-1' />
        <Label kind='caption' tone='muted'>
          {status()}
        </Label>
      </View>
      <View className='h-1 overflow-hidden rounded-full bg-line'>
        <View className='h-1 bg-accent' style={{ width: `${share * 100}%` }} />
      </View>
    </View>
  )
}

const Row = ({ id }: { id: string }): ReactElement | null => {
  const { t } = useTranslation()
  const job = useImportsStore(({ jobs }) => jobs[id])
  if (!job) return null
  const { name, problem, reason, dismiss } = job
  return (
    <View
      testID='library-arrival'
      className='flex-row items-center gap-3 py-2 pl-4 pr-2'>
      <Icon
        name={problem ? 'alert-circle-outline' : 'file-document-outline'}
        tone={problem ? 'danger' : 'muted'}
      />
      {problem ? (
        <Problem name={name} problem={problem} reason={reason} />
      ) : (
        <Progress {...job} />
      )}
      <IconButton
        icon='close'
        label={t(`library.arrival.${problem ? 'dismiss' : 'cancel'}`, { name })}
        onPress={dismiss}
      />
    </View>
  )
}

export const ImportRow = memo(Row)
