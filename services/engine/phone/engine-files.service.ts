/* eslint-disable @typescript-eslint/no-require-imports -- Metro's way to name an asset */
import { Asset } from 'expo-asset'
import { File } from 'expo-file-system'

import type { FallbackFont } from '@/@types/pdfium'

type EngineFileName = 'page.html' | 'worker.js' | 'pdfium.wasm' | FallbackFont

const ASSETS: Record<EngineFileName, [module: number, type: string]> = {
  'page.html': [require('@/assets/engine/page.html'), 'text/html'],
  'worker.js': [require('@/assets/engine/worker.script'), 'text/javascript'],
  'pdfium.wasm': [require('@embedpdf/pdfium/pdfium.wasm'), 'application/wasm'],
  'DroidSansFallback.ttf': [
    require('@/assets/fonts/DroidSansFallback.ttf'),
    'font/ttf',
  ],
  'LiberationSans-Regular.ttf': [
    require('@/assets/fonts/LiberationSans-Regular.ttf'),
    'font/ttf',
  ],
}

/** One of the files that ship with the engine, or null for any other name. */
export const engineFile = async (
  name: string,
): Promise<{ file: File; type: string } | null> => {
  if (!Object.hasOwn(ASSETS, name)) return null
  const [module, type] = ASSETS[name as EngineFileName]
  const asset = Asset.fromModule(module)
  // Android copies an asset to the cache, which it may empty while the app lives.
  if (asset.localUri && !new File(asset.localUri).exists)
    asset.downloaded = false
  const { localUri, uri } = await asset.downloadAsync()
  return { file: new File(localUri ?? uri), type }
}
