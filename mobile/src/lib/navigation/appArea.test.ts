import { selectAppArea } from './appArea';

it.each([
  [undefined, 'drive', 'auth'],
  ['driver', 'manage', 'driver'],
  ['manager', 'drive', 'manager'],
  ['owner', 'drive', 'driver'],
  ['owner', 'manage', 'manager'],
])('gives role %s in mode %s the %s area', (role, ownerMode, expectedArea) => {
  expect(selectAppArea({ role, ownerMode })).toBe(expectedArea);
});
