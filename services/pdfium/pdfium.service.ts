import type { EngineAssets, PdfEngine } from '@/@types/pdf/pdfium'
import { LARGEST_FILE_BYTES } from '@/constants/pdf-limits'
import { createCrashGuard } from '@/services/pdfium/crash-guard.service'
import { openDocument } from '@/services/pdfium/document.service'
import { createPainter } from '@/services/pdfium/drawing.service'
import { installFallbackFonts } from '@/services/pdfium/fonts.service'
import { startRuntime } from '@/services/pdfium/runtime.service'
import { createWarmUp } from '@/services/pdfium/warm-up.service'
import { refuse } from '@/utils/common/outcome.helpers'

/** PDF uses no more of a password, and a far longer one overflows PDFium's stack. */
const LONGEST_PASSWORD = 127

/** `onProgress` is called often during a draw, to tell a slow page from a hang. */
export const startPdfium = async (
  assets: EngineAssets,
  onProgress?: () => void,
): Promise<PdfEngine> => {
  const runtime = await startRuntime(assets.wasm)
  runtime.PDFiumExt_Init()
  installFallbackFonts(runtime, assets.readFont)
  const guard = createCrashGuard()
  const paint = createPainter(runtime, onProgress)

  const open: PdfEngine['open'] = (source, password = '') => {
    let kept = false
    try {
      if (source.size > LARGEST_FILE_BYTES) return refuse('tooLarge')
      const opened = guard.run(() =>
        openDocument(
          { runtime, guard, paint },
          source,
          password.slice(0, LONGEST_PASSWORD),
        ),
      )
      kept = opened.ok
      return opened
    } finally {
      if (!kept) source.close()
    }
  }

  return {
    open,
    warmUp: createWarmUp(open),
    heapBytes: () => runtime.pdfium.HEAPU8.length,
  }
}
