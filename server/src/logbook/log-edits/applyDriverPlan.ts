import { buildLogChange, listChangeEffects, type ChangePlan, type DutyEvent } from '@dutyline/core';
import { updateDerivedRecords } from '../derived-records/updateDerivedRecords';
import { insertChangeEvents, numberRecords, saveRecordStates } from '../duty-log/changedEvents';
import type { LogTransaction } from '../duty-log/changeDriverLog';

/** Records a change that the server has planned on the driver's behalf. */
export async function applyDriverPlan(
  log: LogTransaction,
  editId: string,
  events: DutyEvent[],
  plan: ChangePlan,
): Promise<void> {
  const { change } = await numberRecords(log, (context) =>
    buildLogChange(events, plan, { ...context, editId, author: log.driver, origin: 'driver', recordState: 'active' }),
  );
  const effects = listChangeEffects(events, change);
  await insertChangeEvents(log, change);
  await saveRecordStates(log, effects);
  await updateDerivedRecords(log, effects);
}
