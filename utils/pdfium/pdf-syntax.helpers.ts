/** A dictionary's values as they are written, by key without the slash. */
export type RawDictionary = Map<string, string>

const TOKEN =
  /%[^\r\n]*|<<|>>|<[^<>]*>|[[\](]|\d+\s+\d+\s+R\b|\/[^\0\t\n\f\r ()<>[\]/%]*|[^\0\t\n\f\r ()<>[\]/%]+/g

const endOfString = (text: string, start: number): number => {
  let at = start
  for (let depth = 1; depth > 0 && at < text.length; at++) {
    if (text[at] === '\\') at++
    else if (text[at] === '(') depth++
    else if (text[at] === ')') depth--
  }
  return at
}

/** Null unless the text starts with a whole dictionary. */
export const splitDictionary = (text: string): RawDictionary | null => {
  const entries: RawDictionary = new Map()
  let key: string | null = null
  let valueStart = 0
  let depth = 0
  TOKEN.lastIndex = 0
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) {
    const [token] = match
    if (token[0] === '%') continue
    if (depth === 0) {
      if (token !== '<<') return null
      depth = 1
    } else if (key === null) {
      if (token[0] !== '/') return token === '>>' ? entries : null
      key = token.slice(1)
    } else {
      if (depth === 1) valueStart = match.index
      if (token === '(') TOKEN.lastIndex = endOfString(text, TOKEN.lastIndex)
      else if (token === '<<' || token === '[') depth++
      else if (token === '>>' || token === ']') depth--
      if (depth === 0) return null
      if (depth === 1) {
        entries.set(key, text.slice(valueStart, TOKEN.lastIndex))
        key = null
      }
    }
  }
  return null
}

/** An array's items as they are written. Null unless the text starts with a whole array. */
export const splitArray = (text: string): string[] | null => {
  const items: string[] = []
  let itemStart = 0
  let depth = 0
  TOKEN.lastIndex = 0
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) {
    const [token] = match
    if (token[0] === '%') continue
    if (depth === 0 && token !== '[') return null
    if (depth === 1) itemStart = match.index
    if (token === '(') TOKEN.lastIndex = endOfString(text, TOKEN.lastIndex)
    else if (token === '<<' || token === '[') depth++
    else if (token === '>>' || token === ']') depth--
    if (depth === 0) return items
    if (depth === 1 && token !== '[')
      items.push(text.slice(itemStart, TOKEN.lastIndex))
  }
  return null
}

/** Rewrites each string, each reference and every other token of an object's text. */
export const mapTokens = (
  text: string,
  rewrite: (token: string) => string,
): string => {
  const tokens = new RegExp(TOKEN)
  let rewritten = ''
  let done = 0
  for (let match = tokens.exec(text); match; match = tokens.exec(text)) {
    if (match[0] === '(') tokens.lastIndex = endOfString(text, tokens.lastIndex)
    rewritten += text.slice(done, match.index)
    done = tokens.lastIndex
    if (match[0][0] !== '%') rewritten += rewrite(text.slice(match.index, done))
  }
  return rewritten + text.slice(done)
}

/** A name without its slash and its escapes, so that two spellings compare equal. */
export const nameOf = (written: string): string =>
  written
    .replace(/^\//, '')
    .replace(/#([\da-f]{2})/gi, (_, hex: string) =>
      String.fromCharCode(parseInt(hex, 16)),
    )

export const joinDictionary = (entries: Iterable<[string, string]>): string =>
  `<<${Array.from(entries, ([key, value]) => `/${key} ${value}`).join(' ')}>>`

interface Reference {
  objectNumber: number
  generation: number
}

export const referenceIn = (value = ''): Reference | null => {
  const match = /^(\d+)\s+(\d+)\s+R$/.exec(value)
  return (
    match && { objectNumber: Number(match[1]), generation: Number(match[2]) }
  )
}

/** The object numbers in an array. Null unless it holds references alone. */
export const referencesIn = (value: string): number[] | null => {
  const objectNumbers: number[] = []
  const rest = value.replace(/(\d+)\s+\d+\s+R/g, (_, digits: string) => {
    objectNumbers.push(Number(digits))
    return ''
  })
  return /^\[\s*\]$/.test(rest) ? objectNumbers : null
}

export const wholeNumbersIn = (value = ''): number[] =>
  value.match(/\d+/g)?.map(Number) ?? []

/** One 20-byte line of a cross-reference table. */
export const tableEntry = (offset: number, generation = 0): string =>
  `${String(offset).padStart(10, '0')} ${String(generation).padStart(5, '0')} n \n`

/**
 * Undoes the PNG filters None and Up, which are the ones that writers put on
 * cross-reference streams. Null for any other.
 */
export const undoPngFilters = (
  data: Uint8Array,
  columns: number,
): Uint8Array | null => {
  const rows = Math.floor(data.length / (columns + 1))
  const plain = new Uint8Array(rows * columns)
  for (let row = 0, from = 0, to = 0; row < rows; row++) {
    const filter = data[from++]
    if (filter !== 0 && filter !== 2) return null
    const addsAbove = filter === 2 && row > 0
    for (const end = to + columns; to < end; to++) {
      plain[to] = data[from++] + (addsAbove ? plain[to - columns] : 0)
    }
  }
  return plain
}
