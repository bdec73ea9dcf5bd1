import { refuse, succeed } from '@/utils/common/outcome.helpers'

const NO_STAMP = { etag: null, lastModified: null, sizeBytes: null }

/**
 * A `WebDavClient` over a list of `{href, etag, lastModified, size, bytes}`.
 * `midway` is awaited halfway through each download.
 */
export const standInClient = (files, midway = () => {}) => ({
  list: async (folderUrl) => {
    const folder = new URL(folderUrl).pathname
    const entries = new Map()
    for (const { href, etag, lastModified, size } of files) {
      if (!href.startsWith(folder)) continue
      const [segment, below] = href.slice(folder.length).split('/')
      const isFolder = below !== undefined
      entries.set(segment, {
        ...(isFolder ? NO_STAMP : { etag, lastModified, sizeBytes: size }),
        name: decodeURIComponent(segment),
        url: folderUrl + segment,
        segment,
        isFolder,
      })
    }
    return succeed([...entries.values()])
  },
  download: async (url) => {
    const file = files.find(({ href }) => href === new URL(url).pathname)
    if (!file) return refuse('notFound')
    async function* inHalves({ bytes }) {
      yield bytes.subarray(0, bytes.length >> 1)
      await midway()
      yield bytes.subarray(bytes.length >> 1)
    }
    return succeed({ chunks: inHalves(file), problem: () => null, close() {} })
  },
})
