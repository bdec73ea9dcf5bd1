import { type PdfWriter, ref, utf16Hex } from './pdf-writer'

export interface Destination {
  /** Counted from 1. */
  page: number
  /** Points down from the page's top. */
  top?: number
}

export interface OutlineEntry extends Destination {
  title: string
  children?: OutlineEntry[]
}

/** Returns the catalog's entry for it. */
export const writeOutline = (
  pdf: PdfWriter,
  entries: OutlineEntry[],
  destinationOf: (target: Destination) => string,
): string => {
  const writeLevel = (level: OutlineEntry[], parent: number): string => {
    const ids = level.map(pdf.reserve)
    level.forEach((entry, index) => {
      const { title, children = [] } = entry
      const parts = [
        `/Title<feff${utf16Hex(title)}>/Parent ${ref(parent)}/Dest${destinationOf(entry)}`,
        index > 0 && `/Prev ${ref(ids[index - 1])}`,
        index < ids.length - 1 && `/Next ${ref(ids[index + 1])}`,
        children.length > 0 &&
          `${writeLevel(children, ids[index])}/Count -${children.length}`,
      ]
      pdf.object(`<<${parts.filter(Boolean).join('')}>>`, ids[index])
    })
    return `/First ${ref(ids[0])}/Last ${ref(ids[ids.length - 1])}`
  }

  const root = pdf.reserve()
  const ends = writeLevel(entries, root)
  pdf.object(`<</Type/Outlines${ends}/Count ${entries.length}>>`, root)
  return `/Outlines ${ref(root)}`
}

/** The same for an outline that goes by names, all of them in one flat list. */
export const writeNamedOutline: typeof writeOutline = (
  pdf,
  entries,
  destinationOf,
) => {
  const pairs: string[] = []
  const outline = writeOutline(pdf, entries, (target) => {
    const name = `(section.${String(pairs.length).padStart(7, '0')})`
    pairs.push(name + ref(pdf.object(`<</D${destinationOf(target)}>>`)))
    return name
  })
  const names = pdf.object(`<</Names[${pairs.join('')}]>>`)
  return `${outline}/Names<</Dests ${ref(names)}>>`
}
