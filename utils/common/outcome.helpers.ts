import type { Refusal, Success } from '@/@types/outcome'

export const succeed = <Value>(value: Value): Success<Value> => ({
  ok: true,
  value,
})

export const refuse = <Problem extends string>(
  problem: Problem,
): Refusal<Problem> => ({ ok: false, problem })
