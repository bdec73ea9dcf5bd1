import { create } from 'zustand'

interface ReaderBars {
  /** Of the top bar and the pills over the pages. */
  hidden: boolean
  /** As measured, by the window's width. */
  topBarHeights: Record<number, number | undefined>
}

export const useReaderBars = create<ReaderBars>(() => ({
  hidden: false,
  topBarHeights: {},
}))

export const setBarsHidden = (hidden: boolean): void =>
  useReaderBars.setState({ hidden })

export const setTopBarHeight = (width: number, height: number): void =>
  useReaderBars.setState({ topBarHeights: { [width]: height } })
