import { create } from 'zustand'

import type { NotebookPage } from '@/@types/notebook'

interface PageList {
  pages: NotebookPage[]
  /** Changes whenever a page is added, moved or deleted. */
  revision: number
}

/** By id, the pages of the notebooks that this launch has opened or changed. */
export const useNotebookPagesStore = create<
  Record<string, PageList | undefined>
>(() => ({}))

const orderOf = (pages: NotebookPage[]): string =>
  pages.map(({ id }) => id).join()

export const showPages = (id: string, pages: NotebookPage[]): void => {
  const shown = useNotebookPagesStore.getState()[id]
  if (shown && orderOf(shown.pages) === orderOf(pages)) return
  useNotebookPagesStore.setState({
    [id]: { pages, revision: (shown?.revision ?? 0) + 1 },
  })
}
