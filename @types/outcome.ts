export interface Success<Value> {
  ok: true
  value: Value
}

export interface Refusal<Problem extends string> {
  ok: false
  problem: Problem
}

/** What a service returns where failure is expected. Screens translate `problem`. */
export type Outcome<Value, Problem extends string> =
  Success<Value> | Refusal<Problem>
