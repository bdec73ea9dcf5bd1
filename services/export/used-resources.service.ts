import type { SourcePdf } from '@/services/export/source-pdf.service'
import {
  joinDictionary,
  nameOf,
  type RawDictionary,
} from '@/utils/pdfium/pdf-syntax.helpers'

/** The kinds of resource that can hold something to see, or lead to it. */
const PRUNED = [
  'XObject',
  'Pattern',
  'Shading',
  'Font',
  'ExtGState',
  'Properties',
]

/** The content streams of a form, a tiling pattern or a Type 3 font. */
export const contentsOf = async (
  source: SourcePdf,
  reference: string,
  entries: RawDictionary,
): Promise<string[]> => {
  if (entries.has('CharProcs'))
    return [...(await source.dictionary(entries.get('CharProcs'))).values()]
  return entries.has('BBox') ? [reference] : []
}

const namesInAll = async (
  source: SourcePdf,
  contents: string[],
): Promise<string[]> => {
  const names: string[][] = []
  for (const content of contents) names.push(await source.namesIn(content))
  return names.flat()
}

const kindsIn = async (
  source: SourcePdf,
  resources: RawDictionary,
): Promise<Map<string, RawDictionary>> => {
  const kinds = new Map<string, RawDictionary>()
  for (const kind of PRUNED.filter((key) => resources.has(key)))
    kinds.set(kind, await source.dictionary(resources.get(kind)))
  return kinds
}

/** Readers look for what a form's own resources lack in those of its user. */
const borrowedNames = async (
  source: SourcePdf,
  resource: string,
): Promise<string[]> => {
  const entries = await source.dictionary(resource)
  const contents = await contentsOf(source, resource, entries)
  if (contents.length === 0) return []
  const resources = await source.dictionary(entries.get('Resources'))
  const kinds = [...(await kindsIn(source, resources)).values()]
  const own = new Set(kinds.flatMap((named) => [...named.keys()].map(nameOf)))
  return (await namesInAll(source, contents)).filter((name) => !own.has(name))
}

/**
 * A Resources dictionary with only what these content streams name. Many
 * writers give all pages one dictionary, which lists every page's pictures.
 */
export const usedResources = async (
  source: SourcePdf,
  value: string | undefined,
  contents: string[],
): Promise<string> => {
  const resources = await source.dictionary(value)
  const kinds = await kindsIn(source, resources)
  const byName = new Map<string, string[]>()
  for (const [key, resource] of [...kinds.values()].flatMap((all) => [...all]))
    byName.set(nameOf(key), [...(byName.get(nameOf(key)) ?? []), resource])

  // A set visits what is added during the loop.
  const used = new Set(await namesInAll(source, contents))
  for (const name of used)
    for (const resource of byName.get(name) ?? [])
      for (const more of await borrowedNames(source, resource)) used.add(more)

  for (const [kind, named] of kinds)
    resources.set(
      kind,
      joinDictionary([...named].filter(([key]) => used.has(nameOf(key)))),
    )
  return joinDictionary(resources)
}
