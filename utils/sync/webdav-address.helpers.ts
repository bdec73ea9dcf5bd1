import type { ServerDraft, SyncServer } from '@/@types/sync'
import { cleanAddress, decodePercents } from '@/utils/network/address.helpers'

const ESCAPES = /((?:%[0-9a-f]{2})+)/i

/**
 * One step of a path, as a name and in its one spelling for an address. A bare
 * `%` is part of the name, and escapes that are not UTF-8 stay as they are.
 */
export const readSegment = (raw: string): { name: string; segment: string } => {
  const pieces = raw.split(ESCAPES).map((piece) => {
    const text = decodePercents(piece)
    const isForeign = text === piece && ESCAPES.test(piece)
    return isForeign ? piece.toUpperCase() : encodeURIComponent(text)
  })
  return { name: decodePercents(raw), segment: pieces.join('') }
}

export const stepsOf = (path: string): string[] =>
  path.split('/').filter((step) => step !== '' && step !== '.')

const withoutStraySpaces = (typed: string): string =>
  typed
    .split(/[/\\]/)
    .map((step) => step.trim())
    .join('/')

/** Null unless it is an http or https address. A `#` in it belongs to a name. */
export const parseServerUrl = (typed: string): URL | null => {
  const url = cleanAddress(withoutStraySpaces(typed).replaceAll('#', '%23'))
  return url.ok ? url.value : null
}

/** Tidies a valid form. A sign-in that was pasted inside the address moves to its own fields. */
export const tidyDraft = (draft: ServerDraft): ServerDraft => {
  const url = parseServerUrl(draft.url)
  if (!url) throw new TypeError('The address is neither http nor https')
  return {
    ...draft,
    url: [url.origin, ...stepsOf(url.pathname)].join('/'),
    username: draft.username.trim() || decodePercents(url.username),
    password: draft.password || decodePercents(url.password),
    remotePath: stepsOf(withoutStraySpaces(draft.remotePath)).join('/'),
  }
}

type Place = Pick<ServerDraft, 'url' | 'remotePath'>

/** The remote folder's address. It ends in a slash, which spares a redirect. */
export const folderUrlOf = ({ url, remotePath }: Place): URL => {
  const { origin, pathname } = new URL(url)
  const base = stepsOf(pathname).map((step) => readSegment(step).segment)
  const below = stepsOf(decodePercents(remotePath)).map(encodeURIComponent)
  return new URL([origin, ...base, ...below, ''].join('/'))
}

/** The host, and the remote folder's whole path as people read it. */
export const describePlace = (place: Place): { host: string; path: string } => {
  const { host, pathname } = folderUrlOf(place)
  return { host, path: decodePercents(`/${stepsOf(pathname).join('/')}`) }
}

/** A stored password goes only to the origin, and with the username, that it was typed for. */
export const keepsPassword = (draft: ServerDraft, saved: SyncServer): boolean =>
  draft.username.trim() === saved.username &&
  parseServerUrl(draft.url)?.origin === new URL(saved.url).origin
