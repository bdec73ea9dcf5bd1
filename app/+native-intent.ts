import type { NativeIntent } from 'expo-router'

import {
  isFileAddress,
  isShareAddress,
} from '@/utils/open-in/incoming-address.helpers'

/** A file from another app is no route. `OpenIn` imports it. */
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({
  path,
  initial,
}) => {
  if (!isFileAddress(path) && !isShareAddress(path)) return path
  return initial ? '/' : null
}
