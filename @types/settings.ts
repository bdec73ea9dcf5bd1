export interface DeviceLanguage {
  /** Language tags, the most wanted first. */
  wanted: () => readonly string[]
  /** Calls back whenever they may have changed. */
  watch: (onChange: () => void) => void
  /** Tells the platform which language the screens are in. */
  declare: (language: string) => void
}

/** In bytes. */
export interface StorageUse {
  documents: number
  /** Notebooks with their photos, ink, marks and bookmarks. */
  notes: number
  cache: number
}

/** A package, a font or another work that ships in the app. */
export interface Credit {
  name: string
  /** Its short name, such as "MIT". */
  licence: string
  text: string
}

/** assets/licences.json, in which works with the same terms share one entry. */
export type LicenceFile = (Omit<Credit, 'name'> & { names: string[] })[]
