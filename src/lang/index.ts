import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';

import { en } from './en';

/** The dotted paths of all messages. An object with `one` and `other` is one plural message. */
type MessagePath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${MessagePath<Messages[Key]>}`;
}[keyof Messages & string];

export type TranslationKey = MessagePath<typeof en>;

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

const i18n = new I18n({ en }, { locale: getLocales()[0].languageTag, enableFallback: true });

// The default implementation scans substituted values again, so a label such as "{{name}}" would be
// replaced too. This one makes a single pass.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) =>
    String(values[name] ?? placeholder),
  );

export function translate(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
