import { toByteArray } from 'base64-js'

/** For the browser. A picture that is already in memory need not pass through the network stack. */
export const readPicture = async (uri: string): Promise<Blob> =>
  uri.startsWith('data:')
    ? new Blob([toByteArray(uri.split(',')[1]) as Uint8Array<ArrayBuffer>])
    : (await fetch(uri)).blob()
