import { LRUCache } from 'lru-cache'

import type {
  CroppedBitmap,
  EngineRequest,
  SourceProblem,
  WorkerSetup,
} from '@/@types/engine'
import type { Outcome } from '@/@types/outcome'
import type { ByteSource, PdfDocument } from '@/@types/pdf/pdfium'
import {
  answerCall,
  decodePicture,
} from '@/services/engine/engine-calls.service'
import { startPdfium } from '@/services/pdfium/pdfium.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'

const OPEN_DOCUMENT_LIMIT = 3
const PROGRESS_EVERY_MS = 200
/** Long enough for a busy app to send what it was waiting to ask. */
const PRACTICE_AFTER_MS = 300

interface Opened {
  document: PdfDocument
  password?: string
}

/** The body of an engine worker, on a phone and in the browser alike. */
export const serveEngine = ({
  port,
  assets,
  openSource,
}: WorkerSetup): void => {
  const engine = assets.then((loaded) => startPdfium(loaded, reportProgress))
  const opened = new LRUCache<string, Opened>({
    max: OPEN_DOCUMENT_LIMIT,
    dispose: ({ document }) => document.close(),
  })
  let reportedAt = 0
  let hasWorked = false

  const fail = (error: unknown): void =>
    port.postMessage({ kind: 'failed', reason: String(error) })

  /** Shows that a long call, such as repairing a huge file, is not stuck. */
  const reportProgress = (): void => {
    if (!hasWorked || Date.now() - reportedAt < PROGRESS_EVERY_MS) return
    reportedAt = Date.now()
    port.postMessage({ kind: 'progress' })
  }

  const reporting = (bytes: ByteSource): ByteSource => ({
    size: bytes.size,
    close: () => bytes.close(),
    read: (offset, into) => {
      bytes.read(offset, into)
      reportProgress()
    },
  })

  const open = async (
    source: string,
    password?: string,
  ): Promise<Outcome<PdfDocument, SourceProblem>> => {
    const known = opened.get(source)
    if (known && known.password === password) return succeed(known.document)
    const bytes = await openSource(source)
    if (!bytes) return refuse('fileMissing')
    const outcome = (await engine).open(reporting(bytes), password)
    if (!outcome.ok) return outcome
    opened.set(source, { document: outcome.value, password })
    port.postMessage({ kind: 'opened', openSources: [...opened.keys()] })
    return outcome
  }

  const answer = async (
    request: EngineRequest,
  ): Promise<Outcome<unknown, SourceProblem>> => {
    if (request.kind === 'close') return succeed(opened.delete(request.source))
    if (request.name === 'decode') {
      const file = await openSource(request.source)
      return succeed(file && (await decodePicture(file)))
    }
    const document = await open(request.source, request.password)
    if (!document.ok) return document
    return succeed(
      await answerCall(document.value, request.name, request.input),
    )
  }

  /** Practice fills the time until the first request, which ends it. */
  const practise = async (): Promise<void> => {
    if (!hasWorked && (await engine).warmUp())
      setTimeout(() => practise().catch(fail))
  }

  port.onmessage = async ({ data: request }) => {
    hasWorked = true
    reportedAt = Date.now()
    try {
      const outcome = await answer(request)
      const bitmap =
        outcome.ok && (outcome.value as Partial<CroppedBitmap> | null)?.bitmap
      const transfer = bitmap ? [bitmap] : []
      const openSources = [...opened.keys()]
      port.postMessage({ kind: 'done', outcome, openSources }, { transfer })
    } catch (error) {
      fail(error)
    }
  }
  engine.then(() => {
    port.postMessage({ kind: 'ready' })
    setTimeout(() => practise().catch(fail), PRACTICE_AFTER_MS)
  }, fail)
}
