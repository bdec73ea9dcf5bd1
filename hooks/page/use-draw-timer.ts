import { useEffect, useRef } from 'react'

import type { EngineFile } from '@/@types/engine'
import { noteDrawTime } from '@/services/page/draw-time.service'

/** Times each wait for a page's sharp pixels that is not called off. */
export const useDrawTimer = (
  file: EngineFile,
  isWanted: boolean,
  isSharp: boolean,
): void => {
  const since = useRef<number | null>(null)
  useEffect(() => {
    const now = Date.now()
    if (isSharp && since.current !== null)
      noteDrawTime(file, now - since.current)
    since.current = isWanted && !isSharp ? now : null
  }, [file, isWanted, isSharp])
}
