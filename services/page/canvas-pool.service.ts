// For the browser. A dropped canvas holds its pixels until the next collection, so none is dropped.

/** In a scroll or a jump, the next page's bitmap frees a canvas's old one by then. */
const EMPTY_AFTER_MS = 300

const emptied: HTMLCanvasElement[] = []
const stillFull: HTMLCanvasElement[] = []
let timer: ReturnType<typeof setTimeout> | undefined

const show = (canvas: HTMLCanvasElement, bitmap: ImageBitmap): void =>
  canvas
    .getContext('bitmaprenderer', { alpha: false })
    ?.transferFromImageBitmap(bitmap)

/** Showing one pixel frees the bitmap at once. Showing null would allocate as much again. */
const emptyAll = (): void => {
  timer = undefined
  const pixel = new OffscreenCanvas(1, 1)
  pixel.getContext('2d', { willReadFrequently: true })
  for (const canvas of stillFull.splice(0)) {
    show(canvas, pixel.transferToImageBitmap())
    emptied.push(canvas)
  }
}

/** The canvas takes the bitmap over. */
export const takeCanvas = (bitmap: ImageBitmap): HTMLCanvasElement => {
  const canvas =
    stillFull.shift() ?? emptied.pop() ?? document.createElement('canvas')
  canvas.style.cssText = 'display: block; width: 100%; height: 100%'
  canvas.width = bitmap.width
  canvas.height = bitmap.height
  show(canvas, bitmap)
  return canvas
}

export const giveBack = (canvas: HTMLCanvasElement): void => {
  canvas.remove()
  stillFull.push(canvas)
  timer ??= setTimeout(emptyAll, EMPTY_AFTER_MS)
}
