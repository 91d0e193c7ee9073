import accounts from './accounts.json';
import common from './common.json';
import errors from './errors.json';
import fleet from './fleet.json';
import logbook from './logbook.json';
import truck from './truck.json';

export const en = { ...accounts, ...common, ...errors, ...fleet, ...logbook, ...truck };
