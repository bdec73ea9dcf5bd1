import type { Transfer } from '@/@types/files'
import type { DocumentRecord } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import type { LinkProblem } from '@/@types/transfer'
import {
  amendDocument,
  findDocument,
} from '@/controllers/stores/documents.store'
import { readOwnTitle } from '@/services/documents/inspect-file.service'
import { addDocument } from '@/services/library/add-document.service'
import { chunkSource } from '@/services/library/receive-file.service'
import { sendRequest } from '@/services/network/request.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import {
  hasPdfHeader,
  PDF_HEADER_SPAN,
  titleFromFileName,
} from '@/utils/files/pdf-file.helpers'
import { cleanAddress } from '@/utils/network/address.helpers'
import {
  downloadName,
  isTellingName,
} from '@/utils/transfer/download-name.helpers'

const LARGEST_DOWNLOAD_BYTES = 2_000_000_000

/** Shows a step of the download: first the wait for the server, then the file. */
type ShowStep = (name: string, totalBytes: number | null) => Transfer

const problemOfStatus = (status: number): LinkProblem => {
  if (status === 401 || status === 403) return 'needsSignIn'
  if (status === 404 || status === 410) return 'notFound'
  return status === 429 || status >= 500 ? 'serverFailed' : 'notPdf'
}

/**
 * Ends a body as soon as its start shows it to be no PDF. The content type has
 * no say: servers often get it wrong, and nothing opens without the header.
 */
async function* whilePdf(
  chunks: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  const start = new Uint8Array(PDF_HEADER_SPAN)
  let seen = 0
  for await (const chunk of chunks) {
    if (seen < start.length) {
      start.set(chunk.subarray(0, start.length - seen), seen)
      seen += chunk.length
      if (seen >= start.length && !hasPdfHeader(start)) return
    }
    yield chunk
  }
}

const withOwnTitle = async (added: DocumentRecord): Promise<DocumentRecord> => {
  const title = await readOwnTitle(added.fileUri)
  if (!title || findDocument(added.id)?.title !== added.title) return added
  try {
    amendDocument(added.id, { title })
    return { ...added, title }
  } catch {
    // A full store leaves the document under the link's name.
    return added
  }
}

export const downloadLink = async (
  typed: string,
  folderId: string | null,
  showStep: ShowStep,
): Promise<Outcome<DocumentRecord, LinkProblem>> => {
  const address = cleanAddress(typed)
  if (!address.ok) return address
  const url = address.value

  const controller = new AbortController()
  const begin: ShowStep = (name, totalBytes) => {
    const transfer = showStep(name, totalBytes)
    transfer.signal.addEventListener('abort', () => controller.abort())
    return transfer
  }

  begin(url.hostname, null)
  const sent = await sendRequest({
    url: url.href,
    headers: { Accept: 'application/pdf, */*;q=0.8' },
    signal: controller.signal,
    maxBytes: LARGEST_DOWNLOAD_BYTES,
  })
  if (!sent.ok) return sent

  const reply = sent.value
  try {
    if (reply.status !== 200) return refuse(problemOfStatus(reply.status))
    const disposition = reply.header('content-disposition')
    const name = downloadName(disposition, url, new URL(reply.url, url.href))
    const added = await addDocument(
      chunkSource(whilePdf(reply.chunks)),
      { title: titleFromFileName(name), source: 'link', folderId },
      begin(name, reply.length),
    )
    if (!added.ok) return refuse(reply.problem() ?? added.problem)
    return isTellingName(name, disposition)
      ? added
      : succeed(await withOwnTitle(added.value))
  } finally {
    reply.close()
  }
}
