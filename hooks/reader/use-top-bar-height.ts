import { useWindowDimensions } from 'react-native'

import { ONE_ROW_FROM } from '@/constants/viewport'

const TABS_ROW = 47
const BUTTONS_ROW = 44

/** It is fixed, so that the first pages are laid out once. */
export const useTopBarHeight = (): number =>
  TABS_ROW + (useWindowDimensions().width >= ONE_ROW_FROM ? 0 : BUTTONS_ROW)
