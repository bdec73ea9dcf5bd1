import type { PasswordStore } from '@/@types/sync'

interface Sealed {
  /** The browser uses it, but never hands out its bytes. */
  secret: CryptoKey
  iv: Uint8Array<ArrayBuffer>
  bytes: ArrayBuffer
}

const STORE = 'passwords'
const CIPHER = 'AES-GCM'

/** Only IndexedDB can keep a key that cannot be extracted. */
const transact = <Value>(
  work: (store: IDBObjectStore) => IDBRequest<Value>,
): Promise<Value> =>
  new Promise((resolve, reject) => {
    const opening = indexedDB.open(STORE)
    opening.onupgradeneeded = () => opening.result.createObjectStore(STORE)
    opening.onerror = () => reject(opening.error)
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(STORE, 'readwrite')
      const request = work(transaction.objectStore(STORE))
      transaction.oncomplete = () => resolve(request.result)
      transaction.onabort = () => reject(transaction.error)
      opening.result.close()
    }
  })

export const passwordStore: PasswordStore = {
  read: async (key) => {
    const sealed = await transact<Sealed | undefined>((store) => store.get(key))
    if (!sealed) return null
    const { secret, iv, bytes } = sealed
    return new TextDecoder().decode(
      await crypto.subtle.decrypt({ name: CIPHER, iv }, secret, bytes),
    )
  },
  write: async (key, password) => {
    const secret = await crypto.subtle.generateKey(
      { name: CIPHER, length: 256 },
      false,
      ['encrypt', 'decrypt'],
    )
    const iv = crypto.getRandomValues(new Uint8Array(12))
    const bytes = await crypto.subtle.encrypt(
      { name: CIPHER, iv },
      secret,
      new TextEncoder().encode(password),
    )
    await transact((store) => store.put({ secret, iv, bytes }, key))
  },
  remove: (key) => transact((store) => store.delete(key)),
}
