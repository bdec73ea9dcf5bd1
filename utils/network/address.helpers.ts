import type { Outcome } from '@/@types/outcome'
import { refuse, succeed } from '@/utils/common/outcome.helpers'

export type AddressProblem = 'noAddress' | 'notHttp' | 'badAddress'

/** Line breaks from a mail, and the marks that chat apps put around a link. */
const UNSEEN = /[\t\r\n\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g
const WRAPPED = /^[<"'“„‘«(](.*)[>"'”“’»)]$/
const HTTP_SCHEME = /^(https?)(?:\s*:\s*[/\\]*|\/\/)\s*/i
/** A colon before a port, or between a user and a password, ends no scheme. */
const OTHER_SCHEME = /^(?:mailto:|[a-z][a-z\d+-]*:(?:[/\\]|(?!\d|[^/]*@)))/i

/** Null for anything but a well-formed http or https address. */
export const webAddress = (address: string, base?: string): URL | null => {
  try {
    const url = new URL(address, base)
    return /^https?:$/.test(url.protocol) ? url : null
  } catch {
    return null
  }
}

/** An address as people type or paste it. One without a scheme gets https. */
export const cleanAddress = (typed: string): Outcome<URL, AddressProblem> => {
  const text = typed.replace(UNSEEN, '').trim().replace(WRAPPED, '$1').trim()
  if (!text) return refuse('noAddress')
  const [start = '', scheme = 'https'] = HTTP_SCHEME.exec(text) ?? []
  if (!start && OTHER_SCHEME.test(text)) return refuse('notHttp')
  const url = webAddress(`${scheme}://${text.slice(start.length)}`)
  // Chromium escapes a space in a host's name, where the standard refuses it.
  return url && !url.host.includes('%') ? succeed(url) : refuse('badAddress')
}

/** Undoes percent-encoding. A `%` that starts no UTF-8 escape stays as it is. */
export const decodePercents = (text: string): string =>
  text.replace(/(?:%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes)
    } catch {
      return escapes
    }
  })
