import accounts from './accounts.json';
import common from './common.json';
import edits from './edits.json';
import errors from './errors.json';
import fleet from './fleet.json';
import inspections from './inspections.json';
import logbook from './logbook.json';
import officer from './officer.json';
import planning from './planning.json';
import truck from './truck.json';

export const en = {
  ...accounts,
  ...common,
  ...edits,
  ...errors,
  ...officer,
  ...inspections,
  ...planning,
  ...fleet,
  ...logbook,
  ...truck,
};
