/** At four bytes each, this many characters fit the 255 bytes of a file's name. */
const LONGEST_STEM = 60

/** A title as a name that every file system takes, and that holds no path. */
export const fileNameFor = (title: string, extension: string): string => {
  const plain = title
    .replace(/[\u0000-\u001f\u007f/\\:*?"<>|]/g, '_')
    // expo-file-system leaves square brackets unescaped, and Android refuses that address.
    .replaceAll('[', '(')
    .replaceAll(']', ')')
  const stem = [...plain]
    .slice(0, LONGEST_STEM)
    .join('')
    .replace(/^[.\s]+|[.\s]+$/g, '')
  return `${stem || '_'}.${extension}`
}
