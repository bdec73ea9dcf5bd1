import type { ExportProblem, ShareMarkedPdf } from '@/@types/marked-pdf'
import type { Outcome } from '@/@types/outcome'
import { i18next } from '@/i18n'
import { findMarkedPages } from '@/services/export/marked-pages.service'
import { writePageExtract } from '@/services/export/page-extract.service'
import {
  ExportStopped,
  openSourcePdf,
} from '@/services/export/source-pdf.service'
import { writeWholeDocument } from '@/services/export/whole-document.service'
import { shareDraft } from '@/services/files/share.service'
import { refuse } from '@/utils/common/outcome.helpers'
import { fileNameFor } from '@/utils/files/file-name.helpers'

/** The share of the progress that goes to finding the marked pages. */
const FINDING = 0.1

export const makeAndShare: ShareMarkedPdf = async (
  document,
  choice,
  { signal, onProgress },
) => {
  const { record, pageCount, file } = document
  const name = i18next.t(`markup.export.names.${choice}`, {
    title: record.title.replace(/\.pdf$/i, ''),
  })
  let problem: ExportProblem | undefined
  const noteProblem = (error: unknown): never => {
    if (error instanceof ExportStopped) problem = error.problem
    throw error
  }

  const share = async (): Promise<Outcome<null, ExportProblem>> => {
    const source = await openSourcePdf(file, signal)
    const marked = await findMarkedPages(document, source, (done) =>
      onProgress(FINDING * done),
    )
    if (choice === 'marked' && marked.pages.length === 0)
      return refuse('noMarks')
    const isWhole = choice === 'all' || marked.pages.length === pageCount
    const write = isWhole ? writeWholeDocument : writePageExtract
    return shareDraft(
      {
        original: file.path,
        compose: async (draft) => {
          await write(draft, source, marked, (done) =>
            onProgress(FINDING + (1 - FINDING) * done),
          ).catch(noteProblem)
          await source.pause()
          onProgress(1)
        },
      },
      fileNameFor(name, 'pdf'),
      'application/pdf',
    )
  }

  const outcome = await share()
    .catch(noteProblem)
    .catch(() => refuse('shareFailed'))
  if (outcome.ok) return outcome
  return refuse(signal.aborted ? 'cancelled' : (problem ?? outcome.problem))
}
