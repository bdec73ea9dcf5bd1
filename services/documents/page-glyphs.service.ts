import { createPageReader } from '@/services/documents/page-reading.service'

/** A scan or a bad page has an empty text. */
export const readGlyphs = createPageReader('glyphs')
