import { createPageReader } from '@/services/documents/page-reading.service'

/** Leaves out links that lead nowhere. An address is as the file gives it. */
export const readLinks = createPageReader('links')
