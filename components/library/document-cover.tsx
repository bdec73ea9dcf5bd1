import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { DocumentRecord } from '@/@types/library'
import { PageThumbnail } from '@/components/page/page-thumbnail'
import { Glyph } from '@/components/ui/glyph'

interface DocumentCoverProps {
  record: DocumentRecord
}

export const DocumentCover = ({ record }: DocumentCoverProps): ReactElement => (
  <View className='aspect-[3/4] items-center justify-center overflow-hidden rounded border border-line bg-sunken'>
    <Glyph
      name={record.isProtected ? 'lock-outline' : 'file-document-outline'}
      size={36}
      tone='outline'
    />
    {!record.isProtected && (
      <View className='absolute inset-0'>
        {/* The key keeps a recycled cell from showing its last cover. */}
        <PageThumbnail key={record.fileUri} record={record} page={0} />
      </View>
    )}
  </View>
)
