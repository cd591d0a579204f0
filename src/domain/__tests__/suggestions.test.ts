import { buildResolvedItem } from '../../../test/support/storeItems';
import { getSuggestions } from '../suggestions';

/** `details` is oldest first. */
function buildCalls(...details: (string | null)[]) {
  return details.map((detail, index) =>
    buildResolvedItem({ detail, resolvedAt: `2027-01-08T0${index}:00:00.000Z` }),
  );
}

function listTexts(...parameters: Parameters<typeof getSuggestions>) {
  return getSuggestions(...parameters).map(({ text }) => text);
}

test('lists recent details before the starter phrases', () => {
  expect(getSuggestions(buildCalls('Dentist'), 'call', ['Call back'])).toEqual([
    { text: 'Dentist', isRecent: true },
    { text: 'Call back', isRecent: false },
  ]);
});

test('lists the latest three distinct details, newest first', () => {
  expect(listTexts(buildCalls('A', 'B', 'C', 'D', 'D'), 'call', [])).toEqual(['D', 'C', 'B']);
});

test('omits a starter phrase that differs from a recent detail only in case or spacing', () => {
  expect(listTexts(buildCalls('callback'), 'call', ['Call back'])).toEqual(['callback']);
});

test('ignores the details of other icons', () => {
  expect(listTexts(buildCalls('Dentist'), 'bank', ['Pay a bill'])).toEqual(['Pay a bill']);
});

test('skips items without a detail', () => {
  expect(listTexts(buildCalls('A', null, null, null), 'call', [])).toEqual(['A']);
});
