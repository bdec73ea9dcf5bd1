import { decodePercents } from '@/utils/network/address.helpers'

/** Reads `/<code>/<file name>`. The name only ever becomes a title. */
export const parseUploadPath = (
  target: string,
): { code: string; name: string } => {
  const [, code = '', ...rest] = target.split('?')[0].split(/\/+/)
  return { code, name: decodePercents(rest.join('/')).trim() }
}
