/** One value for each owner, made on first use and collected together with the owner. */
export const weakMemo = <Value, Owner extends object = object>(
  create: (owner: Owner) => Value,
): ((owner: Owner) => Value) => {
  const values = new WeakMap<Owner, Value>()
  return (owner) => {
    if (!values.has(owner)) values.set(owner, create(owner))
    return values.get(owner) as Value
  }
}
