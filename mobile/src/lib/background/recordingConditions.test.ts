import { expect, it } from 'vitest';
import { findRecordingProblem, listRecordingConditions } from './recordingConditions';

function findProblemName(inputs, isAtWork = true) {
  const conditions = listRecordingConditions({ statusByName: {}, isPaired: true, isConnected: true, ...inputs });
  return findRecordingProblem(conditions, isAtWork)?.name;
}

it('names a missing permission before the link that depends on it', () => {
  expect(findProblemName({ statusByName: { bluetooth: 'denied' }, isConnected: false })).toBe('bluetooth');
});

it('does not count denied notifications as a recording problem', () => {
  expect(findProblemName({ statusByName: { notifications: 'denied' } })).toBeUndefined();
});

it('reports a missing link at work', () => {
  expect(findProblemName({ isConnected: false })).toBe('link');
});

it('accepts a missing link off duty', () => {
  expect(findProblemName({ isConnected: false }, false)).toBeUndefined();
});
