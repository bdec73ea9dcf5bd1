import type { EngineFile } from '@/@types/engine'
import type { StoredPath } from '@/@types/files'
import {
  type PageSurvey,
  startSurvey,
} from '@/services/documents/page-survey.service'

const openFiles = new Map<StoredPath, { survey: PageSurvey; holders: number }>()

export interface SurveyHold {
  survey: PageSurvey
  /** Call once. Tells whether this was the file's last holder. */
  letGo: () => boolean
}

export const findSurvey = (path: StoredPath): PageSurvey | undefined =>
  openFiles.get(path)?.survey

/** All who hold one file, such as two panes, share one survey, until its count is corrected. */
export const holdSurvey = (file: EngineFile, pageCount: number): SurveyHold => {
  const entry = openFiles.get(file.path) ?? {
    survey: startSurvey(file, pageCount),
    holders: 0,
  }
  if (entry.survey.pageCount !== pageCount) {
    entry.survey.stop()
    entry.survey = startSurvey(file, pageCount)
  }
  openFiles.set(file.path, entry)
  entry.holders++
  return {
    survey: entry.survey,
    letGo: () => {
      if (--entry.holders > 0) return false
      entry.survey.stop()
      openFiles.delete(file.path)
      return true
    },
  }
}
