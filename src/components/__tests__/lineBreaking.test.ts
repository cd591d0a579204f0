import { joinClockTimes, joinKoreanSyllables } from '../lineBreaking';

describe('joinKoreanSyllables', () => {
  test('joins the syllables of a word and leaves the spaces between words', () => {
    expect(joinKoreanSyllables('기억 안 나요')).toBe('기\u2060억 안 나\u2060요');
  });

  test('joins a number to its unit', () => {
    expect(joinKoreanSyllables('60분')).toBe('60\u2060분');
  });

  test('leaves English unchanged', () => {
    expect(joinKoreanSyllables('Call dentist')).toBe('Call dentist');
  });
});

describe('joinClockTimes', () => {
  test.each([
    ['Set at 9:00 AM', 'Set at 9:00\u00a0AM'],
    ['내일 오후 2:30', '내일 오후\u00a02:30'],
  ])('joins the time to its day period in "%s"', (text, expectedText) => {
    expect(joinClockTimes(text)).toBe(expectedText);
  });
});
