import { makeMutable, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'

import type { InkPoint } from '@/@types/ink'
import { EVEN_PRESSURE, PALM_GUARD_TIME } from '@/constants/ink'
import type { Hand } from '@/controllers/ink/hand'
import { setWriting } from '@/controllers/stores/palm-guard.store'
import type { MotionValues } from '@/controllers/viewport/motion'
import { distance } from '@/utils/ink/stroke-geometry.helpers'

/**
 * Pixels that a finger draws before its stroke is sure. Until then a second
 * touch makes the two a scroll; afterwards it is a palm.
 */
const SURE_AFTER = 32

/** One pointer on the view. */
export interface Contact extends InkPoint {
  id: number
  stylus: boolean
}

/** The contact that draws, with the pixels that it has come. */
type Owner = Contact & { travel: number }

const isSure = (owner: Owner | null): boolean => {
  'worklet'
  return owner !== null && (owner.stylus || owner.travel >= SURE_AFTER)
}

type WhoDraws = 'nobody' | 'stylus' | 'anyone'

/** Decides, on the UI thread, which one pointer draws. */
export interface Pointers {
  whoDraws: SharedValue<WhoDraws>
  /** The newest touch went to the tool, so it is no tap on the page. */
  taken: SharedValue<boolean>
  /** `alone` says that no other finger is down. */
  down: (contact: Contact, alone: boolean) => void
  move: (contact: Contact) => void
  up: (contact: Contact) => void
  /** The system took the touch, as it does when it knows a palm. */
  cancel: (contact: Contact) => void
  /** Ends the stroke, whoever draws it. */
  release: (keep: boolean) => void
}

// A stylus that measures no pressure reports 0.
const pointOf = ({ x, y, pressure, stylus }: Contact): InkPoint => {
  'worklet'
  const measured = stylus && pressure > 0
  return { x, y, pressure: measured ? Math.min(pressure, 1) : EVEN_PRESSURE }
}

export const createPointers = (
  { claimed }: MotionValues,
  { press, move, lift }: Hand,
): Pointers => {
  const whoDraws = makeMutable<WhoDraws>('nobody')
  const taken = makeMutable(false)
  const owner = makeMutable<Owner | null>(null)

  const freePages = (): void => {
    'worklet'
    if (!owner.get()) claimed.set(false)
  }
  let guardTimer: ReturnType<typeof setTimeout> | undefined
  const raiseGuard = (): void => {
    clearTimeout(guardTimer)
    setWriting(owner, true)
  }
  const lowerGuard = (delay: number): void => {
    guardTimer = setTimeout(() => {
      setWriting(owner, false)
      scheduleOnUI(freePages)
    }, delay)
  }

  const own = (contact: Contact, travel: number): void => {
    'worklet'
    const wasSure = isSure(owner.get())
    owner.set({ ...contact, travel })
    if (wasSure || !isSure(owner.get())) return
    claimed.set(true)
    scheduleOnRN(raiseGuard)
  }
  const release = (keep: boolean): void => {
    'worklet'
    const before = owner.get()
    if (!before) return
    owner.set(null)
    // The hand that holds a stylus stays near the glass between strokes.
    if (!before.stylus) claimed.set(false)
    if (isSure(before))
      scheduleOnRN(lowerGuard, before.stylus ? PALM_GUARD_TIME : 0)
    scheduleOnRN(lift, keep)
  }

  return {
    whoDraws,
    taken,
    release,
    down: (contact, alone) => {
      'worklet'
      const before = owner.get()
      if (before?.stylus || (!contact.stylus && claimed.get())) return
      release(false)
      const draws = contact.stylus
        ? whoDraws.get() !== 'nobody'
        : whoDraws.get() === 'anyone' && alone
      taken.set(draws)
      if (!draws) return
      own(contact, 0)
      scheduleOnRN(press, pointOf(contact))
    },
    move: (contact) => {
      'worklet'
      const before = owner.get()
      if (before?.id !== contact.id) return
      own(contact, before.travel + distance(before, contact))
      scheduleOnRN(move, pointOf(contact))
    },
    up: ({ id }) => {
      'worklet'
      if (owner.get()?.id === id) release(true)
    },
    cancel: ({ id, stylus }) => {
      'worklet'
      if (owner.get()?.id === id) release(stylus)
    },
  }
}
