// 49 CFR 565.15. The index of a character in this string, modulo 10, is its value.
const VIN_CHARACTERS = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
const CHECK_DIGIT_INDEX = 8;

/** Returns true when position 9 of the 17-character `vin` matches the other characters. */
export function hasValidCheckDigit(vin: string): boolean {
  const weightedSum = POSITION_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (VIN_CHARACTERS.indexOf(vin.charAt(index)) % 10),
    0,
  );
  return vin.charAt(CHECK_DIGIT_INDEX) === '0123456789X'.charAt(weightedSum % 11);
}
