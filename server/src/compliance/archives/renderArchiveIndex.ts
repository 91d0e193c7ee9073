import {
  getFullName,
  markup,
  renderDocument,
  renderLabeledValues,
  renderTable,
  toTimestamp,
  type LabeledValue,
} from '@dutyline/core';
import type { ArchiveEntry } from '../../infrastructure/archives/createArchiveStream';
import { formatReportTime, type AuditScope } from './AuditScope';

export function renderArchiveIndex(
  scope: AuditScope,
  title: string,
  labeledValues: LabeledValue[],
  entries: ArchiveEntry[],
): string {
  const { company, caller, dependencies } = scope;
  const rows = entries.map(({ path, description, digest }) => [
    description,
    digest ? markup`<a href="${path}">${path}</a>` : path,
    digest ? markup`<code>${digest}</code>` : 'Missing: the server does not have this file',
  ]);
  return renderDocument([
    markup`<h1>${title}</h1>`,
    renderLabeledValues([
      ['Carrier', company.name],
      ['USDOT number', company.dotNumber],
      ['Made by', getFullName(caller.user)],
      ['Made at', formatReportTime(scope, toTimestamp(dependencies.clock.now()))],
      ...labeledValues,
    ]),
    markup`<p>To check that no file has changed, run <code>sha256sum --check SHA256SUMS</code> in this directory.</p>`,
    renderTable(['Content', 'File', 'SHA-256'], rows),
  ]);
}
