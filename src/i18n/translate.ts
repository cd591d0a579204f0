import type { en, MessageKey } from './en';

type Placeholder<Message> = Message extends `${string}{${infer Name}}${infer Rest}`
  ? Name | Placeholder<Rest>
  : never;

type KeyPlaceholder<Key extends MessageKey> = Placeholder<(typeof en)[Key]>;

/** The compiler requires exactly the placeholders that the English message has. */
export type Translate = <Key extends MessageKey>(
  key: Key,
  ...parameters: [KeyPlaceholder<Key>] extends [never]
    ? []
    : [Record<KeyPlaceholder<Key>, string | number>]
) => string;

export function createTranslate(dictionary: Record<MessageKey, string>): Translate {
  return (key: MessageKey, parameters?: Record<string, string | number>) =>
    // One pass with a replacer function, so "{name}" or "$&" in a user's text stays as typed.
    dictionary[key].replace(/\{(\w+)\}/g, (_, name: string) => String(parameters?.[name]));
}
