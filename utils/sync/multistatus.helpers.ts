import { XMLParser } from 'fast-xml-parser'

import type { Outcome } from '@/@types/outcome'
import type { RemoteEntry, VersionStamp } from '@/@types/sync'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { readSegment, stepsOf } from '@/utils/sync/webdav-address.helpers'

/** Text, or child elements by name. */
type Element = string | { [name: string]: Element[] | undefined }
type Path = Pick<RemoteEntry, 'name' | 'segment'>[]

interface Resource extends VersionStamp {
  path: Path
  isFolder: boolean
}

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  // Numeric references such as &#233; are read only with this.
  htmlEntities: true,
  isArray: () => true,
})

const childrenOf = (parents: Element[], name: string): Element[] =>
  parents.flatMap((parent) =>
    typeof parent === 'string' ? [] : (parent[name] ?? []),
  )

const textOf = (parents: Element[], name: string): string =>
  childrenOf(parents, name).find((child) => typeof child === 'string') ?? ''

const wholeOrNull = (value: number): number | null =>
  Number.isSafeInteger(value) && value >= 0 ? value : null

const isMissing = (element: Element): boolean =>
  /\s404\b/.test(textOf([element], 'status'))

const pathOf = (href: string): Path =>
  stepsOf(href.replace(/^https?:\/\/[^/]*/i, '')).map(readSegment)

const readResource = (response: Element, asked: Path): Resource => {
  const href = textOf([response], 'href')
  const found = childrenOf([response], 'propstat').filter(
    (propstat) => !isMissing(propstat),
  )
  const props = childrenOf(found, 'prop')
  const kinds = childrenOf(props, 'resourcetype')
  const isRelative = !/^(https?:)?\//i.test(href)
  return {
    path: [...(isRelative ? asked : []), ...pathOf(href)],
    isFolder: href.endsWith('/') || childrenOf(kinds, 'collection').length > 0,
    // Apache calls an etag weak for a second after a write, and strong from then on.
    etag: textOf(props, 'getetag').replace(/^W\/|"/g, '') || null,
    lastModified: wholeOrNull(Date.parse(textOf(props, 'getlastmodified'))),
    sizeBytes: wholeOrNull(parseInt(textOf(props, 'getcontentlength'), 10)),
  }
}

const responsesIn = (xml: string): Element[] => {
  try {
    // Without validation, a listing that breaks off would pass for a shorter one.
    const root: Element = parser.parse(xml.trim(), true)
    return childrenOf(childrenOf([root], 'multistatus'), 'response')
  } catch {
    return []
  }
}

const isBelow = (path: Path, folder: Path, levels: number): boolean =>
  path.length === folder.length + levels &&
  folder.every(({ segment }, index) => path[index].segment === segment)

/**
 * The direct children in the reply to a PROPFIND of `folderUrl`. Only an href's
 * last name is used, so none can lead to another host or out of the folder.
 */
export const readMultistatus = (
  xml: string,
  folderUrl: string,
): Outcome<RemoteEntry[], 'notWebDav'> => {
  const { origin, pathname } = new URL(folderUrl)
  const asked = pathOf(pathname)
  const resources = responsesIn(xml)
    .filter((response) => !isMissing(response))
    .map((response) => readResource(response, asked))

  // Behind a proxy, or where case is ignored, a server has its own path for the folder.
  const folder = resources.some(
    ({ path }) => isBelow(path, asked, 0) || isBelow(path, asked, 1),
  )
    ? asked
    : resources
        .map(({ path }) => path)
        .sort((a, b) => a.length - b.length)
        .at(0)
  if (
    !folder ||
    resources.some(
      ({ path, isFolder }) => !isFolder && isBelow(path, folder, 0),
    )
  )
    return refuse('notWebDav')

  const base = origin + pathname.replace(/\/?$/, '/')
  const entries = new Map<string, RemoteEntry>()
  for (const { path, ...facts } of resources) {
    if (!isBelow(path, folder, 1)) continue
    const { name, segment } = path[folder.length]
    if (name === '.' || name === '..' || name.includes('/')) continue
    entries.set(segment, { ...facts, name, segment, url: base + segment })
  }
  return succeed([...entries.values()])
}
