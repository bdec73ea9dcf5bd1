import type { USAGE_EVENTS } from '@/constants/usage'

export type UsageEvent = (typeof USAGE_EVENTS)[number]

/** A count and no other property, also where it comes in a variable. */
type OnlyCount<Props> = Props & Record<Exclude<keyof Props, 'count'>, never>

export interface UsageSink {
  /** Returns at once, and never fails. */
  record: <Props extends { count: number }>(
    event: UsageEvent,
    props: OnlyCount<Props>,
  ) => void
}
