import {
  canManage,
  DRIVING_ROLES,
  getFullName,
  isLicenseOfFile,
  readOutputFile,
  RefusalError,
  toTimestamp,
  type LogImport,
  type LogImportPreview,
  type logImportRoutes,
  type ParsedOutputFile,
  type RouteBody,
} from '@dutyline/core';
import { getAccessibleDriver, getOwnershipFilter } from '../../accounts/users/access';
import { readLogSettings } from '../../accounts/users/driverSettings';
import { listUsers } from '../../accounts/users/queries';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { countAttempt } from '../../infrastructure/rate-limits/rateLimit';
import { notifyManagers, notifyUser } from '../../notifications/notifyUsers';
import { updateDerivedRecords } from '../derived-records/updateDerivedRecords';
import { changeDriverLog, type LogTransaction } from '../duty-log/changeDriverLog';
import {
  insertImportedEvents,
  listImportedEvents,
  planFileImport,
  planStoredImport,
  rejectEvents,
} from './importedEvents';
import { findLogImport, getLogImport, insertLogImport, updateLogImport } from './queries';

/** In 15 minutes. */
const MAX_FILES_PER_USER = 200;

async function readLogFile(
  dependencies: ServerDependencies,
  { user }: UserCaller,
  text: string,
): Promise<ParsedOutputFile> {
  await countAttempt(dependencies, `log-import-user:${user.id}`, MAX_FILES_PER_USER);
  return readOutputFile(text);
}

function getFileDriver(drivers: UserRow[], file: ParsedOutputFile): UserRow {
  const matches = drivers.filter((driver) => isLicenseOfFile(driver, file));
  const driver = matches.find(({ active }) => active) ?? matches[0];
  if (!driver) throw new RefusalError('license_mismatch', "the licence in the file's header is not that of the driver");
  return driver;
}

export async function previewLogImport(
  dependencies: ServerDependencies,
  caller: UserCaller,
  { text, timezone }: RouteBody<typeof logImportRoutes.preview>,
): Promise<LogImportPreview> {
  const { database, clock } = dependencies;
  const { companyId, user } = caller;
  const file = await readLogFile(dependencies, caller, text);
  const drivers = canManage(user.role) ? await listUsers(database, companyId, DRIVING_ROLES) : [user];
  const driver = getFileDriver(drivers, file);
  const log = { transaction: database, driver, settings: await readLogSettings(database, driver), nowMs: clock.now() };
  return planFileImport(log, file, { id: crypto.randomUUID(), importedAt: toTimestamp(log.nowMs), timezone });
}

/** The driver's own import takes effect at once. A manager's waits for the driver's answer. */
export async function createLogImport(
  dependencies: ServerDependencies,
  caller: UserCaller,
  driverId: string,
  { id, text, timezone }: RouteBody<typeof logImportRoutes.create>,
): Promise<LogImport> {
  const { companyId, user } = caller;
  const namedDriver = await getAccessibleDriver(dependencies.database, caller, driverId);
  const file = await readLogFile(dependencies, caller, text);
  const driver = getFileDriver([namedDriver], file);

  return changeDriverLog(dependencies, driverId, async (log) => {
    const storedImport = await findLogImport(log.transaction, { companyId, driverId }, id);
    if (storedImport) return storedImport;

    const importedAt = toTimestamp(log.nowMs);
    const authorName = getFullName(user);
    const plan = await planFileImport(log, file, { id, importedAt, timezone });
    const { events, days, ...description } = plan;
    const pendingImport = await insertLogImport(log.transaction, {
      ...description,
      id,
      companyId,
      authorName,
      importedAt,
      state: 'pending',
      days: JSON.stringify(days),
      originalFile: Buffer.from(text),
    });
    if (user.id !== driverId) {
      await notifyUser(log.transaction, driver, {
        key: 'logImportOffered',
        values: { authorName },
        deduplicationKey: id,
        subject: { kind: 'ownLogImport', id },
      });
      return pendingImport;
    }
    const acceptedImport = await insertImportedEvents(log, id, plan);
    await updateDerivedRecords(log, events);
    return acceptedImport;
  });
}

function announceRemoval({ transaction, driver }: LogTransaction, id: string): Promise<void> {
  return notifyManagers(transaction, driver.companyId, {
    key: 'logImportRemoved',
    values: { driverName: getFullName(driver) },
    deduplicationKey: `${id}_removed`,
    subject: { kind: 'logImport', id },
  });
}

export function answerLogImport(
  dependencies: ServerDependencies,
  { companyId, user }: UserCaller,
  id: string,
  isAccepted: boolean,
): Promise<LogImport> {
  return changeDriverLog(dependencies, user.id, async (log) => {
    const logImport = await getLogImport(log.transaction, { companyId, driverId: user.id }, id);
    if (logImport.state === (isAccepted ? 'accepted' : 'rejected')) return logImport;
    if (logImport.state !== 'pending')
      throw new RefusalError('import_outdated', `log import ${id} is ${logImport.state}`);
    if (!isAccepted) {
      await announceRemoval(log, id);
      return updateLogImport(log.transaction, id, { state: 'rejected' });
    }
    const plan = await planStoredImport(log, logImport);
    const acceptedImport = await insertImportedEvents(log, id, plan);
    await updateDerivedRecords(log, plan.events);
    return acceptedImport;
  });
}

/** 49 CFR 395.30(d): a carrier cannot change a driver's record by itself, so only the driver undoes an accepted import. */
export async function undoLogImport(
  dependencies: ServerDependencies,
  caller: UserCaller,
  id: string,
): Promise<LogImport> {
  const filter = getOwnershipFilter(caller);
  const { driverId } = await getLogImport(dependencies.database, filter, id);
  return changeDriverLog(dependencies, driverId, async (log) => {
    const logImport = await getLogImport(log.transaction, filter, id);
    if (logImport.state === 'undone' || logImport.state === 'rejected') return logImport;
    if (logImport.state === 'accepted' && caller.user.id !== driverId)
      throw new RefusalError('import_outdated', `log import ${id} has been accepted, so only its driver can undo it`);
    const rejectedEvents = await rejectEvents(log, await listImportedEvents(log, id));
    await updateDerivedRecords(log, rejectedEvents);
    if (!canManage(caller.user.role)) await announceRemoval(log, id);
    return updateLogImport(log.transaction, id, { state: 'undone' });
  });
}
