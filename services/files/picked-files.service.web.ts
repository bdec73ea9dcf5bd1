import type { PickedFiles } from '@/@types/library'
import { browserFileSource } from '@/services/files/copy-file.service'

export const pickedFiles: PickedFiles = {
  sourceOf: ({ file }) => browserFileSource(file),
  release: ({ uri }) => URL.revokeObjectURL(uri),
}
