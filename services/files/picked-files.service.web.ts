import type { PickedFiles } from '@/@types/library'
import { browserFileSource } from '@/services/files/file-worker.service'

export const pickedFiles: PickedFiles = {
  sourceOf: ({ file }) => browserFileSource(file),
  release: ({ uri }) => URL.revokeObjectURL(uri),
}
