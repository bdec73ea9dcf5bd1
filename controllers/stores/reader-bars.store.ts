import { create } from 'zustand'

interface ReaderBars {
  /** Of the top bar and the pills over the pages. */
  hidden: boolean
  /** The latest touch made a pane of a split the active one, so it leaves the bars alone. */
  touchChosePane: boolean
}

export const useReaderBars = create<ReaderBars>(() => ({
  hidden: false,
  touchChosePane: false,
}))

export const setBarsHidden = (hidden: boolean): void =>
  useReaderBars.setState({ hidden })
