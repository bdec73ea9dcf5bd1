import type { MouseEvent, ReactElement } from 'react'
import { type PointerEvent, View } from 'react-native'

import type { StylusAwareViewProps } from '@/components/ui/stylus-aware-view'

export const StylusAwareView = ({
  onStylus,
  ...props
}: StylusAwareViewProps): ReactElement => {
  const heed = ({ nativeEvent }: PointerEvent): void => {
    if (nativeEvent.pointerType !== 'touch') onStylus()
  }
  // A pen that does not hover comes down on the view itself, which then gets its click.
  const onClick = (event: MouseEvent): void => {
    const { target, currentTarget, clientX, clientY } = event
    if (target !== currentTarget) return
    const under = document.elementFromPoint(clientX, clientY)
    if (under !== currentTarget && currentTarget.contains(under))
      under?.dispatchEvent(new window.MouseEvent('click', event.nativeEvent))
  }
  return (
    <View
      onPointerDown={heed}
      onPointerMove={(event) => event.nativeEvent.buttons === 0 && heed(event)}
      {...{ onClick }}
      {...props}
    />
  )
}
