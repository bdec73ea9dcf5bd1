import { makeMutable, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { InkPoint } from '@/@types/ink'
import { EVEN_PRESSURE } from '@/constants/ink'
import type { Hand } from '@/controllers/ink/hand'
import type { Rig } from '@/controllers/viewport/motion'
import { distance } from '@/utils/stroke-geometry.helpers'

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
  { claimed }: Rig,
  { press, move, lift }: Hand,
): Pointers => {
  const whoDraws = makeMutable<WhoDraws>('nobody')
  const taken = makeMutable(false)
  const owner = makeMutable<(Contact & { travel: number }) | null>(null)

  const own = (contact: Contact, travel: number): void => {
    'worklet'
    owner.set({ ...contact, travel })
    if (contact.stylus || travel >= SURE_AFTER) claimed.set(true)
  }
  const release = (keep: boolean): void => {
    'worklet'
    if (!owner.get()) return
    owner.set(null)
    claimed.set(false)
    scheduleOnRN(lift, keep)
  }

  return {
    whoDraws,
    taken,
    release,
    down: (contact, alone) => {
      'worklet'
      const before = owner.get()
      if (before?.stylus || (before && !contact.stylus && claimed.get())) return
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
