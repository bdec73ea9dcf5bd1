import type { TemplatePaint } from '@/@types/notebook'

const operands = (...numbers: number[]): string =>
  numbers.map((number) => Math.round(number * 1000) / 1000).join(' ')

/**
 * SVG path data of absolute M, L, Q and Z, as PDF operators. pdf-lib's own
 * conversion bends quadratic curves, and keeps an object for each number.
 */
const pathOperators = (path: string): string => {
  let [x, y] = [0, 0]
  return path.replace(/([MLQZ])([^MLQZ]*)/g, (_, verb, rest: string) => {
    if (verb === 'Z') return 'h\n'
    const [a, b, c = a, d = b] = (rest.match(/-?[\d.]+/g) ?? []).map(Number)
    const operator =
      verb === 'Q'
        ? `${operands((x + 2 * a) / 3, (y + 2 * b) / 3, (c + 2 * a) / 3, (d + 2 * b) / 3, c, d)} c\n`
        : `${operands(a, b)} ${verb === 'M' ? 'm' : 'l'}\n`
    x = c
    y = d
    return operator
  })
}

/** PDF operators that fill a path, or draw its line where the paint has a width. */
export const paintOperators = (
  path: string,
  { color, lineWidth, dash = [] }: TemplatePaint,
): string => {
  const rgb = operands(
    ...[1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16) / 255),
  )
  return lineWidth === undefined
    ? `${rgb} rg\n${pathOperators(path)}f\n`
    : `${rgb} RG ${lineWidth} w 1 J [${operands(...dash)}] 0 d\n${pathOperators(path)}S\n`
}
