import { getFullName } from '../accounts';
import { compareText } from '../collections';
import type { Company, CompanySettings, SettingChange, User } from '../schemas';
import { toTimestamp } from '../time';

/** Returns the record of applying `changes` to `stored`. */
export function buildSettingChange<Settings extends object>(
  stored: NoInfer<Settings>,
  changes: Partial<Settings>,
  author: User,
  nowMs: number,
): SettingChange<Settings> {
  const previous: Partial<Settings> = {};
  for (const name of Object.keys(changes) as (keyof Settings)[]) previous[name] = stored[name];
  return { changedAt: toTimestamp(nowMs), authorName: getFullName(author), previous };
}

/** Returns `current` as it was at `atMs`, by undoing the later changes. */
export function getValuesAt<Subject>(
  current: Subject,
  changes: SettingChange<NoInfer<Subject>>[],
  atMs: number,
): Subject {
  let values = current;
  for (const { changedAt, previous } of [...changes].reverse()) {
    if (Date.parse(changedAt) > atMs) values = { ...values, ...previous };
  }
  return values;
}

/** Lists every change of the company's settings, those of its rule set included, oldest first. */
export function listCompanyChanges({ previousCycleRules, settingChanges }: Company): SettingChange<CompanySettings>[] {
  const cycleChanges = previousCycleRules.map(({ cycleRule, endedAt, authorName = '' }) => ({
    changedAt: endedAt,
    authorName,
    previous: { cycleRule },
  }));
  return [...cycleChanges, ...settingChanges].sort((left, right) => compareText(left.changedAt, right.changedAt));
}
