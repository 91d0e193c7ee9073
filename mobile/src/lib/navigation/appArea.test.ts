import { expect, it } from 'vitest';
import { getAppArea } from './appArea';

it.each([
  [undefined, 'drive', 'auth'],
  ['driver', 'manage', 'driver'],
  ['manager', 'drive', 'manager'],
  ['owner', 'drive', 'driver'],
  ['owner', 'manage', 'manager'],
])('gives role %s in mode %s the %s area', (role, ownerMode, expectedArea) => {
  expect(getAppArea({ role, ownerMode })).toBe(expectedArea);
});
