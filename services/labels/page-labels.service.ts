import { createCachedCall } from '@/services/cache/cached-call.service'

/** Empty where the document has no page labels. */
export const labelRanges = createCachedCall('labelRanges', 'labels1')
