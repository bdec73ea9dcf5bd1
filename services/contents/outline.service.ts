import { createCachedCall } from '@/services/cache/cached-call.service'

/** Empty where the document has none. */
export const outlines = createCachedCall('outline', 'outline3')
