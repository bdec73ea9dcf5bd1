import type { Urgency } from '@/@types/engine'
import type {
  PageFinder,
  PageProblem,
  Tile,
  TileImage,
} from '@/@types/open-document'
import type { Outcome } from '@/@types/outcome'
import { SURFACE } from '@/constants/page-surface'
import {
  isTileKept,
  readKeptTile,
} from '@/services/documents/last-view.service'
import { engine } from '@/services/engine/engine.service'
import { refuse, succeed } from '@/utils/outcome.helpers'
import { pixelsAt } from '@/utils/page-pixels.helpers'
import { tileKey } from '@/utils/tiles.helpers'

type TileOutcome = Outcome<TileImage, PageProblem>

const drawnAhead = new Map<
  string,
  { claim: { urgency: Urgency }; outcome: Promise<TileOutcome> }
>()

const keyOf = ({ file }: PageFinder, tile: Tile): string =>
  `${file.path} ${tileKey(tile)}`

const askEngine = async (
  { file, measureOf, locate }: PageFinder,
  { page, scale, pixels, clip }: Tile,
  urgency: Urgency,
): Promise<TileOutcome> => {
  const known = measureOf(page)
  const located = known ? succeed(known) : await locate(page, urgency)
  if (!located.ok) return located
  const exact = pixelsAt(located.value, scale)
  // A tile cut from a wrong estimate: the page asks again with its real size.
  if (exact.width !== pixels.width || exact.height !== pixels.height)
    return refuse('dropped')
  const drawn = await engine.call(
    file,
    SURFACE.isDrawnByEngine ? 'bitmap' : 'picture',
    { page, objectNumber: located.value.objectNumber, pixels, clip },
    urgency,
  )
  if (!drawn.ok) return drawn
  return drawn.value === null ? refuse('badPage') : succeed(drawn.value)
}

const obtain = async (
  finder: PageFinder,
  tile: Tile,
  urgency: Urgency,
): Promise<TileOutcome> => {
  const kept =
    isTileKept(finder, tile) && (await readKeptTile(finder, tile, urgency))
  return kept ? succeed(kept) : askEngine(finder, tile, urgency)
}

/** A bitmap's memory is outside the collector's sight, so it is freed by hand. */
export const freeImage = (image: TileImage): void => {
  if (typeof image !== 'string') image.bitmap.close()
}

/** The caller owns the image. */
export const drawTile = (
  finder: PageFinder,
  tile: Tile,
  urgency: Urgency,
): Promise<TileOutcome> => {
  const key = keyOf(finder, tile)
  const ahead = drawnAhead.get(key)
  if (!ahead) return obtain(finder, tile, urgency)
  drawnAhead.delete(key)
  ahead.claim.urgency = urgency
  return ahead.outcome
}

/** Starts on a tile for a later `drawTile` to take over. Returns the way to give up. */
export const drawTileAhead = (
  finder: PageFinder,
  tile: Tile,
  priority: number,
): (() => void) => {
  const key = keyOf(finder, tile)
  if (drawnAhead.has(key)) return () => {}
  const claim: { urgency: Urgency } = { urgency: () => priority }
  const outcome = obtain(finder, tile, () => claim.urgency())
  drawnAhead.set(key, { claim, outcome })
  return () => {
    if (drawnAhead.get(key)?.claim !== claim) return
    void drawTile(finder, tile, () => null).then((drawn) => {
      if (drawn.ok) freeImage(drawn.value)
    })
  }
}
