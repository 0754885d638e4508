/** Copies `value` as real storage does, so that a fake shares no mutable object with its caller. */
export function cloneAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}
