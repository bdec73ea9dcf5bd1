interface ByteSize {
  unit: 'kilobytes' | 'megabytes' | 'gigabytes'
  amount: number
}

/** In powers of 1,000, as both phone systems count. No amount rounds up to 1,000. */
export const byteSize = (bytes: number): ByteSize => {
  if (bytes < 999_500) return { unit: 'kilobytes', amount: bytes / 1e3 }
  if (bytes < 999_950_000) return { unit: 'megabytes', amount: bytes / 1e6 }
  return { unit: 'gigabytes', amount: bytes / 1e9 }
}
