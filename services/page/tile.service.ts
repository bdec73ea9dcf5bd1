import type { GetPriority } from '@/@types/engine'
import type {
  PageProblem,
  PageSource,
  Tile,
  TileImage,
} from '@/@types/open-document'
import type { Outcome } from '@/@types/outcome'
import { SURFACE } from '@/constants/page-surface'
import { engine } from '@/services/engine/engine.service'
import { isTileKept, readKeptTile } from '@/services/page/last-view.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { pixelsAt } from '@/utils/page/page-pixels.helpers'
import { tileKey } from '@/utils/page/tiles.helpers'

type TileOutcome = Outcome<TileImage, PageProblem>

const prefetched = new Map<
  string,
  { claim: { getPriority: GetPriority }; outcome: Promise<TileOutcome> }
>()

const keyOf = ({ file }: PageSource, tile: Tile): string =>
  `${file.path} ${tileKey(tile)}`

const askEngine = async (
  { file, measureOf, locate }: PageSource,
  { page, scale, pixels, clip }: Tile,
  getPriority: GetPriority,
): Promise<TileOutcome> => {
  const known = measureOf(page)
  const located = known ? succeed(known) : await locate(page, getPriority)
  if (!located.ok) return located
  const exact = pixelsAt(located.value, scale)
  // A tile cut from a wrong estimate: the page asks again with its real size.
  if (exact.width !== pixels.width || exact.height !== pixels.height)
    return refuse('dropped')
  const drawn = await engine.call(
    file,
    SURFACE.isDrawnByEngine ? 'bitmap' : 'picture',
    { page, objectNumber: located.value.objectNumber, pixels, clip },
    getPriority,
  )
  if (!drawn.ok) return drawn
  return drawn.value === null ? refuse('badPage') : succeed(drawn.value)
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
