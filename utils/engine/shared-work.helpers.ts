import type { GetPriority } from '@/@types/engine'

type Join<Result> = (
  key: string | number,
  getPriority: GetPriority,
  start: (getPriority: GetPriority) => Promise<Result>,
) => Promise<Result>

/** Lets all who want one result wait for one piece of work, as urgent as the most urgent. */
export const createSharedWork = <Result>(): Join<Result> => {
  const underWay = new Map<
    string | number,
    { claims: GetPriority[]; result: Promise<Result> }
  >()

  return (key, getPriority, start) => {
    const joined = underWay.get(key)
    if (joined) {
      joined.claims.push(getPriority)
      return joined.result
    }
    const claims = [getPriority]
    const end = (): void => {
      if (underWay.get(key)?.claims === claims) underWay.delete(key)
    }
    const result = start(() => {
      const priority = Math.min(...claims.map((claim) => claim() ?? Infinity))
      if (priority !== Infinity) return priority
      // The work is dropped now, so whoever comes next has to start it again.
      end()
      return null
    }).finally(end)
    underWay.set(key, { claims, result })
    return result
  }
}
