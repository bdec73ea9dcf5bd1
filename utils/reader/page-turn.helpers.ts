import type { PageBox, Position, Scene } from '@/@types/viewport'
import { includesPage } from '@/utils/viewport/page-layout.helpers'
import { currentPage } from '@/utils/viewport/page-window.helpers'
import { pageBox } from '@/utils/viewport/scene.helpers'
import { scrolled, topOfPage } from '@/utils/viewport/scene-moves.helpers'

/** Points of a line of large print, which stays in view after a step. */
const LINE = 20

/**
 * Where a tap on an edge leads: to the next or previous page where that skips
 * nothing, and otherwise on by one uncovered screen less a line.
 */
export const afterEdgeTap = (
  scene: Scene,
  way: 1 | -1,
  coveredBelow: number,
): Position => {
  const { position, headroom: top } = scene
  const bottom = scene.view.height - coveredBelow
  const page = currentPage(scene)
  const box = pageBox(scene, page) as PageBox
  const next =
    includesPage(scene.layout, page + way) && pageBox(scene, page + way)
  const room = Math.max(bottom - top, 1)

  const turns =
    next &&
    (way === 1
      ? box.y + box.height <= bottom + 1
      : box.y >= top - 1 && next.height <= room)
  if (turns) return topOfPage({ ...position, zoom: next.zoom }, page + way, top)
  const step = room - Math.min(LINE * box.zoom, room / 2)
  const after = scrolled(scene, { x: 0, y: way * step })
  return after.position
}
