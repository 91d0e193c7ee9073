import { escape } from 'html-escaper';
import type { TFunction } from 'i18next';
import type { Formatter } from '../formatting';
import type { Account, EldRegistration, Vehicle } from '../schemas';
import { PAPER_COLOR } from './paperColors';

/** Markup whose text is already escaped. */
export interface Markup {
  readonly source: string;
}

type Content = string | number | Markup | Content[];

export interface DocumentContext {
  t: TFunction;
  formatter: Formatter;
  account: Account;
  vehicles: Vehicle[];
  eldRegistration: EldRegistration | null;
}

export type TextContext = Pick<DocumentContext, 't' | 'formatter'>;

export type LabeledValue = [label: string, value: string];

const STYLE = `
  @page { margin: 0.5in }
  body { font: 10pt sans-serif; color: ${PAPER_COLOR.text}; background: ${PAPER_COLOR.background} }
  h1 { font-size: 16pt; margin: 0 0 8pt }
  h2 { font-size: 11pt; margin: 10pt 0 0 }
  section + section { break-before: page }
  table { width: 100%; border-collapse: collapse; margin: 10pt 0; font-size: 8.5pt }
  th, td { padding: 3pt 4pt; text-align: left; vertical-align: top; border-bottom: 1px solid ${PAPER_COLOR.border} }
  tr { break-inside: avoid }
  img { max-width: 100%; max-height: 8.5in }
  dl { display: grid; grid-template-columns: repeat(4, 1fr); gap: 5pt 8pt }
  dt, th { color: ${PAPER_COLOR.secondaryText}; font-size: 7.5pt; font-weight: normal }
  dd { margin: 0; font-size: 9pt; font-weight: 600 }
`;

function renderContent(content: Content): string {
  // Unlike join, concatenation does not copy the text at each level of nesting.
  if (Array.isArray(content)) return content.reduce((text: string, part) => text + renderContent(part), '');
  return typeof content === 'object' ? content.source : escape(String(content));
}

/** A template tag that escapes every interpolated string. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return {
    source: literals.reduce((text, literal, index) => text + literal + renderContent(contents[index] ?? ''), ''),
  };
}

export function renderLabeledValues(labeledValues: LabeledValue[]): Markup {
  return markup`<dl>${labeledValues.map(([label, value]) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>`;
}

export function renderTable(headers: string[], rows: Content[][]): Markup {
  const headerRow = markup`<tr>${headers.map((header) => markup`<th>${header}</th>`)}</tr>`;
  const bodyRows = rows.map((cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`);
  return markup`<table><thead>${headerRow}</thead><tbody>${bodyRows}</tbody></table>`;
}

export function renderDocument(body: Content): string {
  return `<!DOCTYPE html><html><head><meta charset="utf-8"><style>${STYLE}</style></head><body>${renderContent(body)}</body></html>`;
}
