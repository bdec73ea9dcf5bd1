import type { RawObjects } from '@/services/pdfium/objects/raw-objects.service'
import {
  referencesIn,
  splitDictionary,
} from '@/utils/pdfium/pdf-syntax.helpers'

export interface PageList {
  objectNumbers: number[]
  /** Whether every node states its number of pages rightly, and has some. */
  hasTrueCounts: boolean
}

/**
 * Finds pages without reading the others. A wrong Count in one branch shifts all
 * later pages, so counts are followed only after `trustCounts`. Null stands for a
 * tree that is too irregular to read, and is left to PDFium.
 */
export interface PageTree {
  /** Reads every inner node, once. */
  list: () => PageList | null
  /** For a file whose list has shown true counts before. */
  trustCounts: () => void
  pageCount: () => number | null
  objectNumberOf: (page: number) => number | null
}

interface Branch {
  count: number
  kids: number[]
}

type TreeNode = Branch | 'page' | 'unreadable'

const DEEPEST = 256
/** How many kids at each end of a node are read to see that it holds only pages. */
const SAMPLED = 8
/** Past this many pages, a node is taken to be like the others at its depth. */
const ALWAYS_SAMPLED = 32

export const openPageTree = (
  { textOf, resolve }: Pick<RawObjects, 'textOf' | 'resolve'>,
  root: number,
): PageTree => {
  const branches = new Map<number, Branch>()
  let listed: PageList | null | undefined
  let isTrusted = false

  /** As in PDFium, a damaged object takes the place of one page. */
  const readNode = (objectNumber: number): TreeNode => {
    const text = textOf(objectNumber)
    if (text === null) return 'unreadable'
    if (!/\/(Kids|Pages)\b/.test(text)) return 'page'
    const entries = splitDictionary(text)
    if (!entries) return 'unreadable'
    if (!entries.has('Kids'))
      return entries.get('Type') === '/Pages' && !entries.has('Contents')
        ? { count: 0, kids: [] }
        : 'page'
    const kids = referencesIn(resolve(entries.get('Kids')))
    return kids
      ? { count: Number(resolve(entries.get('Count'))), kids }
      : 'unreadable'
  }

  const nodeAt = (objectNumber: number): TreeNode => {
    const node = branches.get(objectNumber) ?? readNode(objectNumber)
    if (typeof node === 'object') branches.set(objectNumber, node)
    return node
  }

  const listPages = (): PageList | null => {
    const found: PageList = { objectNumbers: [], hasTrueCounts: true }
    const pages = found.objectNumbers
    const visited = new Set<number>()
    const depthsOfPages = new Set<number>()

    const holdsOnlyPages = ({ count, kids }: Branch, depth: number): boolean =>
      count === kids.length &&
      ((pages.length >= ALWAYS_SAMPLED && depthsOfPages.has(depth)) ||
        [...kids.slice(0, SAMPLED), ...kids.slice(-SAMPLED)].every(
          (kid) => nodeAt(kid) === 'page',
        ))

    const visit = (objectNumber: number, depth: number): boolean => {
      const node = nodeAt(objectNumber)
      if (node === 'page') return pages.push(objectNumber) > 0
      if (node === 'unreadable' || visited.has(objectNumber) || depth > DEEPEST)
        return false
      visited.add(objectNumber)
      const before = pages.length
      if (holdsOnlyPages(node, depth)) {
        if (node.count > 0) depthsOfPages.add(depth)
        for (const kid of node.kids) pages.push(kid)
      } else if (!node.kids.every((kid) => visit(kid, depth + 1))) return false
      found.hasTrueCounts &&=
        node.count > 0 && node.count === pages.length - before
      return true
    }

    const isRead = typeof nodeAt(root) === 'object' && visit(root, 0)
    branches.clear()
    return isRead && pages.length > 0 ? found : null
  }

  const list = (): PageList | null =>
    listed === undefined ? (listed = listPages()) : listed

  const descend = (from: number, page: number, depth = 0): number | null => {
    const node = nodeAt(from)
    if (node === 'page') return page === 0 ? from : null
    if (node === 'unreadable' || depth > DEEPEST) return null
    if (node.count === node.kids.length)
      return page < node.count ? descend(node.kids[page], 0, depth + 1) : null
    let rest = page
    for (const kid of node.kids) {
      const below = nodeAt(kid)
      const count = typeof below === 'object' ? below.count : 1
      if (rest < count) return descend(kid, rest, depth + 1)
      rest -= count
    }
    return null
  }

  return {
    list,
    trustCounts: () => {
      isTrusted = true
    },
    pageCount: () => {
      const node = isTrusted && !listed && nodeAt(root)
      return typeof node === 'object'
        ? node.count
        : (list()?.objectNumbers.length ?? null)
    },
    objectNumberOf: (page) => {
      if (page < 0) return null
      if (isTrusted && !listed) return descend(root, page)
      // An entry that was not read may be a node with one page.
      const entry = list()?.objectNumbers[page]
      return entry === undefined ? null : descend(entry, 0)
    },
  }
}
