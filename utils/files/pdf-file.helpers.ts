const PDF_MARK = [...'%PDF'].map((letter) => letter.charCodeAt(0))

/** PDFium accepts up to 1,024 bytes of anything before the mark. */
export const PDF_HEADER_SPAN = 1024 + PDF_MARK.length

export const hasPdfHeader = (start: Uint8Array): boolean =>
  start
    .subarray(0, PDF_HEADER_SPAN - PDF_MARK.length + 1)
    .some((_, at) =>
      PDF_MARK.every((code, index) => start[at + index] === code),
    )

export const hasPdfEnding = (name: string): boolean => /\.pdf$/i.test(name)

/**
 * The name on one line and without `.pdf`, unless nothing else is there. Accents
 * are composed as a keyboard types them, where Apple's file systems split them.
 */
export const titleFromFileName = (fileName: string): string => {
  const name = fileName
    .normalize('NFC')
    .replace(/[\u0000-\u001f\u007f]+/g, ' ')
    .trim()
  return name.replace(/\.pdf$/i, '').trim() || name
}
