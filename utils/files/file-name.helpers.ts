/** At four bytes each, this many characters fit the 255 bytes of a file's name. */
const LONGEST_STEM = 60
/** Titles often differ only at their end, so this much of it stays. */
const KEPT_END = 29

const shortened = (stem: string): string => {
  const characters = [...stem]
  const excess = characters.length - LONGEST_STEM
  if (excess > 0)
    characters.splice(LONGEST_STEM - KEPT_END - 1, excess + 1, '…')
  return characters.join('')
}

/** A title as a name that every file system takes, and that holds no path. */
export const fileNameFor = (title: string, extension: string): string => {
  const stem = title
    .replace(/[\u0000-\u001f\u007f/\\:*?"<>|]/g, '_')
    // expo-file-system leaves square brackets unescaped, and Android refuses that address.
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(new RegExp(`(\\.pdf|\\.${extension}|[.\\s])+$`, 'i'), '')
    .replace(/^[.\s]+/, '')
  return `${shortened(stem) || '_'}.${extension}`
}
