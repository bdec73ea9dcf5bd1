import type { BackgroundFetch } from '@/@types/sync'

/** A browser does not wake a closed page. */
export const backgroundFetch: BackgroundFetch = { setWanted: async () => {} }
