import dayjs from 'dayjs'
import localizedFormat from 'dayjs/plugin/localizedFormat'

dayjs.extend(localizedFormat)

/** A short date, in English where dayjs has not loaded the language. */
export const formatDay = (time: number, language: string): string =>
  dayjs(time).locale(language).format('ll')
