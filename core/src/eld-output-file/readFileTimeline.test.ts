import { expect, it } from 'vitest';
import { ROW_CODES } from '../eld-fields';
import { readFileTimeline } from './readFileTimeline';

/** `rows` is oldest first, such as "D 07, PC 08", with the name of each row's codes and its hour. */
function buildRecords(rows: string) {
  return rows.split(', ').map((row) => {
    const [name, hour] = row.split(' ');
    return { ...ROW_CODES[name], recordStatus: '1', date: '010527', time: `${hour}0000` };
  });
}

const readStatuses = (events) => readFileTimeline({ events }, 'America/Chicago').map(({ status }) => status);

it.each([
  ['starts PC without a status row', 'D 07, PC 08', ['D', 'PC']],
  ['ends PC without a clearing row', 'PC 07, OFF 08', ['PC', 'OFF']],
  ['ends YM with a clearing row alone', 'YM 07, specialStatusCleared 08', ['YM', 'ON']],
  ['writes the status row after its indication', 'PC 07, OFF 07', ['PC']],
  ['writes the clearing row after the next status', 'PC 07, D 08, specialStatusCleared 08', ['PC', 'D']],
])('reads a provider that %s', (_name, rows, expectedStatuses) => {
  expect(readStatuses(buildRecords(rows).reverse())).toEqual(expectedStatuses);
});

it('reads a file whose oldest record is first', () => {
  expect(readStatuses(buildRecords('ON 06, D 07, OFF 08'))).toEqual(['ON', 'D', 'OFF']);
});
