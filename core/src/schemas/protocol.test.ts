import { expect, it } from 'vitest';
import { isOlderVersion } from './protocol';

it.each([
  ['1.9.0', '1.10.0', true],
  ['1.10.0', '1.10.0', false],
  ['2.0.0', '1.10.3', false],
])('compares version %s with %s by number', (version, otherVersion, expected) => {
  expect(isOlderVersion(version, otherVersion)).toBe(expected);
});
