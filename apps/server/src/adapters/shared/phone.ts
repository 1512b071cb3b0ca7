/** Each matches a long spelling; the short one is its two groups. */
const LONG_SPELLINGS = [
  // Brazil put a 9 before mobile numbers, which began with 6 to 9. Without it, 2 to 5 is someone's landline.
  /^(55[1-9]\d)9([6-9]\d{7})$/,
  /^(52)1(\d{10})$/,
  /^(54)9(\d{10})$/,
];

/** Equal for both spellings of one Brazilian, Mexican or Argentine number. Not for dialling. */
export function phoneKey(digits: string): string {
  const spelling = LONG_SPELLINGS.find((pattern) => pattern.test(digits));
  return spelling ? digits.replace(spelling, '$1$2') : digits;
}
