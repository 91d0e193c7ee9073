import { addPresetNotes } from '../../text';
import accounts from './accounts.json';
import articles from './articles.json';
import common from './common.json';
import edits from './edits.json';
import errors from './errors.json';
import fleet from './fleet.json';
import ifta from './ifta.json';
import imports from './imports.json';
import inspections from './inspections.json';
import logbook from './logbook.json';
import office from './office.json';
import planning from './planning.json';
import rules from './rules.json';
import safety from './safety.json';
import truck from './truck.json';

export const ru = addPresetNotes('ru', {
  ...accounts,
  ...articles,
  ...common,
  ...edits,
  ...errors,
  ...fleet,
  ...ifta,
  ...imports,
  ...inspections,
  ...logbook,
  ...office,
  ...planning,
  ...rules,
  ...safety,
  ...truck,
});
