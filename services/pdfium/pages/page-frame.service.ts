import type { PageFrame } from '@/@types/pdf/pdfium'
import type { RawObjects } from '@/services/pdfium/objects/raw-objects.service'
import {
  type RawDictionary,
  referenceIn,
  splitDictionary,
} from '@/utils/pdfium/pdf-syntax.helpers'

type Box = PageFrame['box']

/** Null for a page that is in any way unusual, which is left to PDFium. */
export type FrameReader = (
  objectNumber: number,
) => Omit<PageFrame, 'userUnit'> | null

const LETTER: Box = { left: 0, bottom: 0, right: 612, top: 792 }
const INHERITED = ['MediaBox', 'CropBox', 'Rotate']
const DEEPEST = 256
const NUMBER = /^[-+]?(\d{1,9}(\.\d*)?|\.\d+)$/

const hasArea = (box: Box): boolean =>
  box.left < box.right && box.bottom < box.top

/** PDFium keeps coordinates in 32 bits, and measures must agree with its own. */
const boxIn = (value: string): Box | null => {
  const words = /^\[([^]*)\]$/.exec(value)?.[1].trim().split(/\s+/)
  if (words?.length !== 4 || !words.every((word) => NUMBER.test(word)))
    return null
  const [x1, y1, x2, y2] = words.map((word) => Math.fround(Number(word)))
  return {
    left: Math.min(x1, x2),
    bottom: Math.min(y1, y2),
    right: Math.max(x1, x2),
    top: Math.max(y1, y2),
  }
}

/** Reads a page's box and rotation from its dictionary and those of its ancestors. */
export const createFrameReader = ({
  textOf,
  resolve,
}: RawObjects): FrameReader => {
  const ancestors = new Map<number, RawDictionary | null>()

  const entriesOf = (objectNumber: number, depth = 0): RawDictionary | null => {
    const own = depth < DEEPEST && splitDictionary(textOf(objectNumber) ?? '')
    if (!own) return null
    const entries: RawDictionary = new Map(
      [...own].filter(([key]) => INHERITED.includes(key)),
    )
    if (!own.has('Parent')) return entries
    const parent = referenceIn(own.get('Parent'))?.objectNumber
    if (!parent) return null
    if (!ancestors.has(parent))
      ancestors.set(parent, entriesOf(parent, depth + 1))
    const inherited = ancestors.get(parent)
    return inherited ? new Map([...inherited, ...entries]) : null
  }

  return (objectNumber) => {
    const entries = entriesOf(objectNumber)
    if (!entries) return null
    const boxAt = (key: string, otherwise: Box | null): Box | null =>
      entries.has(key) ? boxIn(resolve(entries.get(key))) : otherwise
    const media = boxAt('MediaBox', LETTER)
    const crop = boxAt('CropBox', media)
    const degrees = resolve(entries.get('Rotate') ?? '0')
    if (!media || !crop || !NUMBER.test(degrees)) return null
    const box = {
      left: Math.max(media.left, crop.left),
      bottom: Math.max(media.bottom, crop.bottom),
      right: Math.min(media.right, crop.right),
      top: Math.min(media.top, crop.top),
    }
    const quarterTurns = ((Math.trunc(Number(degrees) / 90) % 4) + 4) % 4
    return hasArea(box) ? { box, quarterTurns } : null
  }
}
