import type { Position } from '@/@types/viewport'
import { i18next } from '@/i18n'
import { tellProblem } from '@/services/notice.service'
import { recordTable } from '@/services/storage/key-value.service'

const table = recordTable<Position>('position')
let failing = false

export const lastPosition = (id: string): Position | undefined => table.get(id)

/** A full store is reported once, and never interrupts the reading. */
export const rememberPosition = (id: string, position: Position): void => {
  try {
    table.put(id, position)
    failing = false
  } catch {
    if (!failing) tellProblem(i18next.t('reader.positionNotSaved'))
    failing = true
  }
}
