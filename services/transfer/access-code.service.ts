import { getRandomValues } from 'expo-crypto'

/** 32 signs, so that a byte picks one evenly, and without l, 1, o and 0. */
const ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789'
const CODE_LENGTH = 6
const WRONG_GUESS_LIMIT = 5
const GUESS_PERIOD_MS = 60_000

export interface AccessCode {
  code: string
  check: (sender: string, guess: string) => 'right' | 'wrong' | 'barred'
}

/** Guesses count for each sender, so that a stranger cannot lock the owner out. */
export const createAccessCode = (): AccessCode => {
  const code = Array.from(
    getRandomValues(new Uint8Array(CODE_LENGTH)),
    (byte) => ALPHABET[byte % ALPHABET.length],
  ).join('')
  const wrongGuesses = new Map<string, number>()
  let periodStart = 0

  return {
    code,
    check: (sender, guess) => {
      if (Date.now() - periodStart >= GUESS_PERIOD_MS) {
        periodStart = Date.now()
        wrongGuesses.clear()
      }
      const count = wrongGuesses.get(sender) ?? 0
      // The right code is barred too, or guessing could simply go on.
      if (count >= WRONG_GUESS_LIMIT) return 'barred'
      if (guess.toLowerCase() === code) return 'right'
      // A browser's own requests, as for an icon, are no guesses.
      if (guess.length === CODE_LENGTH) wrongGuesses.set(sender, count + 1)
      return 'wrong'
    },
  }
}
