import { expect, it } from 'vitest';
import { createDraft, dvirFormSchema } from './dvirDraft';

const TRUCK_ID = '0b1f6f0e-55f1-4c0e-9d55-1c8f4f3f8a01';
const STATE = { equipment: { vehicle: { id: TRUCK_ID }, trailerNumbers: '' }, engine: { odometer: 120_468.2 } };

it("starts with the selected truck's odometer", () => {
  expect(createDraft(STATE, 'pre', TRUCK_ID).odometer).toBe('120468');
});

it('has no odometer for another truck', () => {
  expect(createDraft(STATE, 'pre', 'other').odometer).toBe('');
});

it('omits the note and the unsafe flag of a part that was set back to OK', () => {
  const draft = createDraft(STATE, 'pre', TRUCK_ID);
  const { part } = draft.items[0];
  draft.items[0] = { part, ok: true, note: 'Leaks', isUnsafe: true };

  const [item] = dvirFormSchema.parse(draft).items;

  expect(item).toMatchObject({ part, ok: true, note: '', isUnsafe: false });
});
