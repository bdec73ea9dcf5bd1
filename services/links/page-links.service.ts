import { createPageReader } from '@/services/documents/page-reading.service'

/** Leaves out links that lead nowhere or to another file. An address is as the file gives it. */
export const readLinks = createPageReader('links')
