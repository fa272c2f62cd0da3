/** Returns `members` without `value` when it is present, and with it otherwise. */
export function toggleMember<Value>(members: readonly Value[], value: Value): Value[] {
  return members.includes(value) ? members.filter(member => member !== value) : [...members, value];
}
