import type { GetPriority, TileRequest } from '@/@types/engine'
import type {
  PageProblem,
  PageSource,
  Tile,
  TileImage,
} from '@/@types/open-document'
import type { Outcome } from '@/@types/outcome'
import { isOnScreen, PRIORITY } from '@/constants/engine'
import { SURFACE } from '@/constants/page-surface'
import { engine } from '@/services/engine/engine.service'
import { isTileKept, readKeptTile } from '@/services/page/last-view.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { comesOutAt } from '@/utils/page/page-pixels.helpers'
import { tileKey } from '@/utils/page/tiles.helpers'

type TileOutcome = Outcome<TileImage, PageProblem>

const prefetched = new Map<
  string,
  { claim: { getPriority: GetPriority }; outcome: Promise<TileOutcome> }
>()

const keyOf = ({ file }: PageSource, tile: Tile): string =>
  `${file.path} ${tileKey(tile)}`

const askEngine = async (
  { file, measureOf, locate, trustsCounts }: PageSource,
  { page, scale, pixels, clip }: Tile,
  getPriority: GetPriority,
): Promise<TileOutcome> => {
  const draw = async (more: Partial<TileRequest>): Promise<TileOutcome> => {
    const drawn = await engine.call(
      file,
      SURFACE.isDrawnByEngine ? 'bitmap' : 'picture',
      { page, pixels, clip, trustsCounts: trustsCounts(), ...more },
      getPriority,
    )
    if (!drawn.ok) return drawn
    return drawn.value === null ? refuse('badPage') : succeed(drawn.value)
  }

  const known = measureOf(page)
  if (!known && trustsCounts()) {
    // The estimate is nearly always right, so drawing does not wait for the measure.
    const early = await draw({ estimatedAt: scale })
    if (early.ok || early.problem !== 'badPage') return early
  }
  const measureFirst: GetPriority = () =>
    isOnScreen(getPriority()) ? PRIORITY.opening : getPriority()
  const located = known ? succeed(known) : await locate(page, measureFirst)
  if (!located.ok) return located
  // A tile that was cut from a wrong estimate is asked for again at the page's real size.
  return comesOutAt(located.value, scale, pixels)
    ? draw({ objectNumber: located.value.objectNumber })
    : refuse('dropped')
}

const obtain = async (
  pageSource: PageSource,
  tile: Tile,
  getPriority: GetPriority,
): Promise<TileOutcome> => {
  const kept =
    isTileKept(pageSource, tile) &&
    (await readKeptTile(pageSource, tile, getPriority))
  return kept ? succeed(kept) : askEngine(pageSource, tile, getPriority)
}

/** A bitmap's memory is outside the collector's sight, so it is freed by hand. */
export const freeImage = (image: TileImage): void => {
  if (typeof image !== 'string') image.bitmap.close()
}

/** The caller owns the image. */
export const drawTile = (
  pageSource: PageSource,
  tile: Tile,
  getPriority: GetPriority,
): Promise<TileOutcome> => {
  const key = keyOf(pageSource, tile)
  const ahead = prefetched.get(key)
  if (!ahead) return obtain(pageSource, tile, getPriority)
  prefetched.delete(key)
  ahead.claim.getPriority = getPriority
  return ahead.outcome
}

/** Starts on a tile for a later `drawTile` to take over. Returns the way to give up. */
export const prefetchTile = (
  pageSource: PageSource,
  tile: Tile,
  priority: number,
): (() => void) => {
  const key = keyOf(pageSource, tile)
  if (prefetched.has(key)) return () => {}
  const claim: { getPriority: GetPriority } = { getPriority: () => priority }
  const outcome = obtain(pageSource, tile, () => claim.getPriority())
  prefetched.set(key, { claim, outcome })
  return () => {
    if (prefetched.get(key)?.claim !== claim) return
    void drawTile(pageSource, tile, () => null).then((drawn) => {
      if (drawn.ok) freeImage(drawn.value)
    })
  }
}
