import type { Language } from '@dutyline/core';
import en from './en.json';

export type MessageKey = keyof typeof en;

export interface MessageText {
  title: string;
  body: string;
}

export const MESSAGES: Partial<Record<Language, Record<MessageKey, MessageText>>> = { en };

/** Returns a notification or e-mail in `language`, with each `{{name}}` replaced by its element of `values`. */
export function formatMessage(language: Language, key: MessageKey, values: Record<string, string>): MessageText {
  const { title, body } = (MESSAGES[language] ?? en)[key];
  const insertValues = (text: string): string =>
    text.replace(/\{\{(\w+)\}\}/g, (_match, name: string) => values[name] ?? '');
  return { title: insertValues(title), body: insertValues(body) };
}
