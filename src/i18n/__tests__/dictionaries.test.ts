import { LANGUAGES } from '@/domain/settings';

import { en, type MessageKey } from '../en';
import { ko } from '../ko';
import { getLocale } from '../locale';

const DICTIONARIES = { en, ko };

/** Text that can be shown or spoken before the user has answered. */
const RECALL_KEY = /^(notification|time|recall|pending)\./;

function listPlaceholders(dictionary: Record<MessageKey, string>) {
  return Object.fromEntries(
    Object.entries(dictionary).map(([key, message]) => [
      key,
      message.match(/\{\w+\}/g)?.sort() ?? [],
    ]),
  );
}

test('both languages have the same keys with the same placeholders', () => {
  expect(listPlaceholders(ko)).toEqual(listPlaceholders(en));
});

describe.each(LANGUAGES)('in %s', (language) => {
  const iconTexts = Object.values(getLocale(language, false).icons);
  const messages = Object.entries(DICTIONARIES[language]);
  const labels = iconTexts.map(({ label }) => label);
  // An English label counts at the start of a word, since "recall" does not give "Call" away.
  const labelPattern = new RegExp(`${language === 'en' ? '\\b' : ''}(${labels.join('|')})`, 'i');

  test('no message is blank', () => {
    expect(messages.filter(([, message]) => message.trim() === '')).toEqual([]);
  });

  test('the 20 labels are distinct', () => {
    expect(new Set(labels).size).toBe(20);
  });

  test('no text before the answer contains a label', () => {
    expect(
      messages.filter(([key, message]) => RECALL_KEY.test(key) && labelPattern.test(message)),
    ).toEqual([]);
  });

  test('no picture description contains a label', () => {
    expect(iconTexts.filter(({ description }) => labelPattern.test(description))).toEqual([]);
  });

  test('each icon has three distinct starter phrases', () => {
    expect(iconTexts.filter(({ starterPhrases }) => new Set(starterPhrases).size !== 3)).toEqual(
      [],
    );
  });
});

test.each([
  [
    'en',
    'Recalling is memory training aimed at dementia prevention. Itta is not a medical device and is not proven to prevent it.',
  ],
  [
    'ko',
    '떠올리기는 치매 예방을 목표로 하는 기억 훈련이에요. 이따는 의료기기가 아니며 예방 효과가 입증된 것은 아니에요.',
  ],
] as const)('the training claim in %s carries its disclaimer', (language, claim) => {
  expect(DICTIONARIES[language]['claims.training']).toBe(claim);
});
