import { getFullName, getValuesAt, listCompanyChanges, type SettingChange } from '@dutyline/core';
import type { CsvRow } from '../../infrastructure/csv/writeCsv';
import { formatReportTime, type AuditScope } from './AuditScope';

function formatSettingValue(value: unknown): string {
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function listChangeRows<Subject extends object>(
  scope: AuditScope,
  subjectName: string,
  subject: Subject,
  changes: SettingChange<NoInfer<Subject>>[],
): CsvRow[] {
  return changes.flatMap(({ changedAt, authorName, previous }, index) => {
    if (changedAt < scope.startAt || changedAt >= scope.endAt) return [];
    // Undoing every later change gives the values that this one set.
    const laterChanges = changes.slice(index + 1);
    const values = getValuesAt(subject, laterChanges, -Infinity);
    return (Object.keys(previous) as (keyof Subject & string)[]).map((name) => [
      subjectName,
      formatReportTime(scope, changedAt),
      authorName,
      name,
      formatSettingValue(previous[name]),
      formatSettingValue(values[name]),
    ]);
  });
}

export function* listSettingRows(scope: AuditScope): Iterable<CsvRow> {
  const { company, drivers } = scope;
  yield ['Applies to', 'Time', 'Changed by', 'Setting', 'From', 'To'];
  yield* listChangeRows(scope, company.name, company, listCompanyChanges(company));
  for (const terminal of company.terminals)
    yield* listChangeRows(scope, `Terminal ${terminal.name}`, terminal, terminal.settingChanges);
  for (const driver of drivers) yield* listChangeRows(scope, getFullName(driver), driver, driver.settingChanges);
}
