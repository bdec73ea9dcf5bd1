import type { Rect } from '@/@types/geometry'
import type { Pixels } from '@/@types/pdf/pdfium'

const WHITE = -1

/** The smallest box outside which all is white. One pixel for a blank picture. */
export const contentBounds = ({ data, width, height }: Pixels): Rect => {
  const pixels = new Int32Array(data.buffer, data.byteOffset, width * height)
  let left = width
  let right = 0
  let top = height
  let bottom = 0
  for (let y = 0; y < height; y++) {
    const row = y * width
    let first = 0
    while (first < width && pixels[row + first] === WHITE) first++
    if (first === width) continue
    let end = width
    while (end > right && pixels[row + end - 1] === WHITE) end--
    left = Math.min(left, first)
    right = end
    top = Math.min(top, y)
    bottom = y + 1
  }
  if (bottom === 0) return { x: 0, y: 0, width: 1, height: 1 }
  return { x: left, y: top, width: right - left, height: bottom - top }
}
