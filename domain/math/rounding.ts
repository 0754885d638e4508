/** Drops the error that binary arithmetic leaves in the last digits: 3 × 3.2 becomes 9.6, not 9.600000000000001. */
export function removeFloatingPointError(value: number): number {
  return Number(value.toPrecision(12));
}

export function roundUpToMultiple(value: number, multiple: number): number {
  return Math.ceil(removeFloatingPointError(value / multiple)) * multiple;
}

/** Works on the decimal exponent as text, because a power of ten underflows for a denormal `value`. */
export function roundUpToTwoSignificantDigits(value: number): number {
  const [mantissa, exponent] = value.toExponential().split('e').map(Number);
  const leadingDigits = roundUpToMultiple(mantissa * 10, 1);
  return Number(`${leadingDigits}e${exponent - 1}`);
}
