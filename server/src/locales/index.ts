import type { Language } from '@dutyline/core';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import pa from './pa.json';
import ru from './ru.json';

export type MessageKey = keyof typeof en;
export type MessageValues = Record<string, string | number>;

interface MessageText {
  title: string;
  body: string;
}

export const MESSAGES: Record<Language, Record<MessageKey, MessageText>> = { en, es, fr, pa, ru };

/** Returns a notification or e-mail in `language`, with each `{{name}}` replaced by its element of `values`. */
export function formatMessage(language: Language, key: MessageKey, values: MessageValues): MessageText {
  const { title, body } = MESSAGES[language][key];
  const insertValues = (text: string): string =>
    text.replace(/\{\{(\w+)\}\}/g, (_match, name: string) => values[name]?.toLocaleString(`${language}-US`) ?? '');
  return { title: insertValues(title), body: insertValues(body) };
}
