import type { Asset, Language } from '@dutyline/core';
import assetNames from './assetNames.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import pa from './pa.json';
import ru from './ru.json';

export type MessageKey = keyof typeof en;
type MessageValue = string | number | Pick<Asset, 'kind' | 'unitNumber'>;
export type MessageValues = Record<string, MessageValue>;

interface MessageText {
  title: string;
  body: string;
}

export const MESSAGES: Record<Language, Record<MessageKey, MessageText>> = { en, es, fr, pa, ru };

function formatValue(language: Language, value: MessageValue = ''): string {
  if (typeof value === 'object') return `${assetNames[language][value.kind]} ${value.unitNumber}`;
  return value.toLocaleString(`${language}-US`);
}

/** Returns a notification or e-mail in `language`, with each `{{name}}` replaced by its element of `values`. */
export function formatMessage(language: Language, key: MessageKey, values: MessageValues): MessageText {
  const { title, body } = MESSAGES[language][key];
  const insertValues = (text: string): string =>
    text.replace(/\{\{(\w+)\}\}/g, (_match, name: string) => formatValue(language, values[name]));
  return { title: insertValues(title), body: insertValues(body) };
}
