import type { IconName } from '@/@types/ui'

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

export type Setting = {
  id: string
  icon: IconName
  title: string
  hint?: string
  value?: string
  /** A dot of this colour stands beside the value. */
  colorHex?: string
  busy?: boolean
} & (
  | { kind?: undefined }
  | { kind: 'link' | 'action'; onPress: () => void }
  | { kind: 'switch'; isOn: boolean; onPress: () => void }
)
