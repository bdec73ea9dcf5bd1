import {
  longDocument,
  type LongDocumentName,
  PAGE_COUNTS,
} from './documents/long-documents'

const isDocumentName = (name: string): name is LongDocumentName =>
  Object.hasOwn(PAGE_COUNTS, name)

const printPaths = async (names: string[]): Promise<void> => {
  if (names.length === 0 || !names.every(isDocumentName)) {
    console.error(`Name any of: ${Object.keys(PAGE_COUNTS).join(', ')}`)
    process.exit(2)
  }
  for (const name of names) console.log(await longDocument(name))
}

void printPaths(process.argv.slice(2))
