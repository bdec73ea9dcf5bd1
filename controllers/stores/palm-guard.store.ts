import { create } from 'zustand'

/** The panes in which a hand is writing, and so may be resting on a control. */
export const usePalmGuardStore = create<{ writers: object[] }>(() => ({
  writers: [],
}))

export const setWriting = (writer: object, writing: boolean): void =>
  usePalmGuardStore.setState(({ writers }) => {
    const others = writers.filter((each) => each !== writer)
    return { writers: writing ? [...others, writer] : others }
  })
