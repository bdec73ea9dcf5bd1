import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import type { OpenDocument } from '@/@types/open-document'
import type { PaneLayer } from '@/@types/pane'
import type { PageLink } from '@/@types/pdf/navigation'
import type { PagePoint } from '@/@types/viewport'
import { QuestionDialog } from '@/components/ui/question-dialog'
import { PRIORITY } from '@/constants/engine'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { useFollowLink } from '@/hooks/links/use-follow-link'
import { useLinkedPlace } from '@/hooks/links/use-linked-place'
import { readLinks } from '@/services/links/page-links.service'
import { showErrorToast } from '@/services/ui/toast.service'
import { linkNear, outsideAddress } from '@/utils/links/links.helpers'
import { zoomOf } from '@/utils/viewport/fit.helpers'

/** Pixels by which a tap may miss a link. */
const REACH = 8
/** Milliseconds for which the window must hold before its links are read. */
const READ_AFTER = 250

/** Follows a page's links. They are read ahead, so that one near the edge beats a page turn. */
export const useLinkLayer = (
  document: OpenDocument,
  control: ViewportControl,
): PaneLayer => {
  const { t } = useTranslation()
  const [address, setAddress] = useState<string | null>(null)
  const follow = useFollowLink(document, control)
  useLinkedPlace(document, control)
  const inView = useRef(new Map<number, PageLink[]>())

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>
    const read = (): void => {
      const known = (inView.current = new Map())
      const getPriority = (): number | null =>
        known === inView.current ? PRIORITY.thumbnail : null
      for (const { page, visible } of control.viewState.getState().pages) {
        if (!visible) continue
        void readLinks(document, page, getPriority).then(
          (links) => links.ok && known.set(page, links.value),
        )
      }
    }
    const readSoon = (): void => {
      clearTimeout(timer)
      timer = setTimeout(read, READ_AFTER)
    }
    readSoon()
    const stop = control.viewState.subscribe(readSoon)
    return () => {
      stop()
      clearTimeout(timer)
      inView.current = new Map()
    }
  }, [document, control])

  /** What a tap does, if it is near a link. */
  const answer = (links: PageLink[], at: PagePoint): (() => void) | false => {
    const reach = REACH / zoomOf(control.scene(), at.page)
    const target = linkNear(links, at, reach)?.target
    if (target === undefined) return false
    if (typeof target !== 'string') return () => follow(target, at.page)
    return () => {
      const allowed = outsideAddress(target)
      setAddress(allowed)
      if (!allowed) showErrorToast(t('reader.links.refused'))
    }
  }

  return {
    onTap: (at) => answer(inView.current.get(at.page) ?? [], at),
    onLateTap: async (at) => {
      const links = await readLinks(document, at.page, () => PRIORITY.opening)
      const isStillInView = control.viewState
        .getState()
        .pages.some(({ page, visible }) => visible && page === at.page)
      const act = links.ok && isStillInView && answer(links.value, at)
      if (act) act()
      return Boolean(act)
    },
    overlay: address !== null && (
      <QuestionDialog
        title={t('reader.links.question')}
        message={address}
        confirmLabel={t('common.open')}
        onCancel={() => setAddress(null)}
        onConfirm={() => {
          setAddress(null)
          Linking.openURL(address).catch(() =>
            showErrorToast(t('reader.links.failed')),
          )
        }}
      />
    ),
  }
}
