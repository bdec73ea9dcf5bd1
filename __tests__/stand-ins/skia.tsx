// The package's own renderer, drawing off-screen through Skia's WebAssembly build.
import fs from 'node:fs'
import { dirname } from 'node:path'

import { useLayoutEffect, useState } from 'react'
import { View } from 'react-native'

const LIBRARY = '@shopify/react-native-skia/lib/commonjs'
const SCALE = 4

let canvasKit
let shownRoot

/** Call it before anything imports Skia. */
export const startSkia = async () => {
  const paths = [dirname(require.resolve(`${LIBRARY}/index.js`))]
  const script = require.resolve('canvaskit-wasm/bin/full/canvaskit', { paths })
  const wasmBinary = fs.readFileSync(script.replace(/js$/, 'wasm'))
  // CanvasKit asks for UTF-16, which Expo's decoder lacks.
  globalThis.TextDecoder = require('node:util').TextDecoder
  canvasKit = await require(script)({ wasmBinary })
}

const Canvas = ({ children, ...props }) => {
  const { SkiaSGRoot } = require(`${LIBRARY}/sksg/Reconciler`)
  const [root] = useState(() => new SkiaSGRoot(globalThis.SkiaApi))
  useLayoutEffect(() => {
    shownRoot = root
    root.render(children)
  }, [root, children])
  return <View {...props} />
}

export const skiaPackage = () => ({
  ...require(`${LIBRARY}/mock`).Mock(canvasKit),
  Canvas,
})

/** The ink, in the view's pixels, that an upright line of 40 through a place crosses. */
export const inkAcross = ({ x, y }) => {
  const surface = globalThis.SkiaApi.Surface.Make(1, 40 * SCALE)
  const canvas = surface.getCanvas()
  canvas.scale(SCALE, SCALE)
  canvas.translate(-x, 20 - y)
  shownRoot.drawOnCanvas(canvas)
  surface.flush()
  const pixels = [...surface.makeImageSnapshot().readPixels()]
  const cover = pixels.filter((_, at) => at % 4 === 3).map((is) => is / 255)
  return {
    width: cover.reduce((sum, share) => sum + share) / SCALE,
    opacity: Math.max(...cover),
  }
}
