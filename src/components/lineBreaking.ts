/** A character that is followed, within one word, by a Hangul syllable. */
const BEFORE_HANGUL = /[가-힣\w](?=[가-힣])/g;
const WORD_JOINER = '\u2060';

const CLOCK_TIME = /\d [AP]M|오[전후] \d/g;
const NO_BREAK_SPACE = '\u00a0';

export function joinKoreanSyllables(text: string): string {
  return text.replace(BEFORE_HANGUL, `$&${WORD_JOINER}`);
}

export function joinClockTimes(text: string): string {
  return text.replace(CLOCK_TIME, (time) => time.replace(' ', NO_BREAK_SPACE));
}
