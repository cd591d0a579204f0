import { parseDelay } from '../delay';

test.each([
  ['1', 1],
  ['1440', 1440],
  [' 45 ', 45],
  ['007', 7],
  ['９０', 90],
  ['\u3000１5\u00a0', 15],
])('parses %j as %d minutes', (text, delayMin) => {
  expect(parseDelay(text)).toBe(delayMin);
});

test.each(['', ' ', '0', '1441', '-5', '+5', '1.5', '1,000', '1e2', '0x10', '1 0', '60분', '²'])(
  'rejects %j',
  (text) => {
    expect(parseDelay(text)).toBeNull();
  },
);
