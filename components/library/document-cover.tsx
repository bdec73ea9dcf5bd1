import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import type { DocumentRecord } from '@/@types/library'
import { PageThumbnail } from '@/components/page/page-thumbnail'
import { Glyph } from '@/components/ui/glyph'

interface DocumentCoverProps {
  record: DocumentRecord
}

/** Width over height of the room for a cover, which a Letter page fills. */
const ROOM = 612 / 792

const percent = (share: number): `${number}%` =>
  `${100 * Math.min(1, Math.max(0.3, share))}%`

/** The first page in its own shape, standing on its title. */
export const DocumentCover = ({ record }: DocumentCoverProps): ReactElement => {
  // A cell is recycled, so the shape names the file that it belongs to.
  const [loaded, setLoaded] = useState<{ file: string; shape: number }>()
  const isLoaded = loaded?.file === record.fileUri
  const shape = isLoaded ? loaded.shape : ROOM
  return (
    <View className='justify-end' style={{ aspectRatio: ROOM }}>
      <View
        className='items-center justify-center overflow-hidden rounded border border-line bg-sunken'
        style={{ width: percent(shape / ROOM), height: percent(ROOM / shape) }}>
        {record.isProtected && <Glyph name='lock-outline' size={36} />}
        <PageThumbnail
          record={record}
          page={0}
          onLoad={({ source: { width, height } }) =>
            setLoaded({ file: record.fileUri, shape: width / height })
          }
        />
      </View>
    </View>
  )
}
