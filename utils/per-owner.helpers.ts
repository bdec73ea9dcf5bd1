/** One value for each owner, made on first use and collected together with the owner. */
export const perOwner = <Value>(
  create: () => Value,
): ((owner: object) => Value) => {
  const values = new WeakMap<object, Value>()
  return (owner) => {
    const value = values.get(owner) ?? create()
    values.set(owner, value)
    return value
  }
}
