import type { HttpHandler, HttpRequest, HttpResponse } from '@/@types/http'
import type { UploadTarget } from '@/@types/transfer'
import { LARGEST_FILE_BYTES } from '@/constants/pdf-limits'
import { startImportJob } from '@/controllers/stores/imports.store'
import { i18next } from '@/i18n'
import { addDocument } from '@/services/library/add-document.service'
import type { AccessCode } from '@/services/transfer/access-code.service'
import { bodySource } from '@/services/transfer/upload-body.service'
import { uploadPage } from '@/services/transfer/upload-page.service'
import { hasPdfEnding, titleFromFileName } from '@/utils/files/pdf-file.helpers'
import { parseUploadPath } from '@/utils/transfer/upload-path.helpers'

const STATUS = {
  added: 201,
  misused: 400,
  wrong: 404,
  tooLarge: 413,
  notPdf: 415,
  damaged: 422,
  incomplete: 422,
  barred: 429,
  copyFailed: 500,
  diskFull: 507,
}

type Answer = keyof typeof STATUS

const answerWith = (answer: Answer): HttpResponse => ({
  status: STATUS[answer],
  headers: { 'Content-Type': 'text/plain; charset=utf-8' },
  body: `${i18next.t(`transfer.answer.${answer}`)}\n`,
})

const receive = async (
  request: HttpRequest,
  name: string,
  { folderId, onUpload }: UploadTarget,
): Promise<Answer> => {
  if (!hasPdfEnding(name)) return 'notPdf'
  if (request.bodyLength > LARGEST_FILE_BYTES) return 'tooLarge'

  const { id, transfer, settle } = startImportJob(name, request.bodyLength)
  transfer.signal.addEventListener('abort', request.drop)
  onUpload({ arrivalId: id })
  const added = await addDocument(
    bodySource(request),
    { title: titleFromFileName(name), source: 'wifi', folderId },
    transfer,
  )
  if (added.ok) onUpload({ arrivalId: id, title: added.value.title })
  settle(added)
  if (added.ok) return 'added'
  return added.problem === 'cancelled' ? 'copyFailed' : added.problem
}

/** Gives out the upload page and takes files in. It has no way to read one. */
export const uploadHandler =
  (access: AccessCode, target: UploadTarget): HttpHandler =>
  async (request) => {
    const { code, name } = parseUploadPath(request.target)
    const verdict = access.check(request.sender, code)
    if (verdict !== 'right') return answerWith(verdict)
    if (['GET', 'HEAD'].includes(request.method))
      return name ? answerWith('wrong') : uploadPage(access.code)
    if (request.method !== 'PUT' || !name) return answerWith('misused')
    return answerWith(await receive(request, name, target))
  }
