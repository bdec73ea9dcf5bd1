// The package's own mock, with a sheet that reports having slid into place.
import { useEffect } from 'react'

const BottomSheet = ({ onChange, children }) => {
  useEffect(() => void onChange?.(0), [onChange])
  return children
}

module.exports = {
  ...require('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  default: BottomSheet,
}
