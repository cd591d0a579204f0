import { createDefaultSettings } from '@/domain/settings';

import { buildItem, NOW } from '../../../test/support/buildItem';
import { parseBackup, serializeBackup } from '../backupFormat';
import { isRecord } from '../json';

const SETTINGS = createDefaultSettings('ko');
const ITEMS = [buildItem(), buildItem({ status: 'recalled', detail: '치과 "10시"\n😀 café' })];
const TEXT = serializeBackup(ITEMS, SETTINGS, NOW);
const INDENTED_TEXT = JSON.stringify(JSON.parse(TEXT), null, '\t');

function parseText(text: string) {
  return parseBackup(text, createDefaultSettings('en'), jest.fn());
}

function replaceFields(fields: object) {
  return JSON.stringify({ ...JSON.parse(TEXT), ...fields });
}

function reverseKeys(_: string, value: unknown) {
  return isRecord(value) ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['no changes', TEXT],
  ['a byte-order mark', `\ufeff${TEXT}`],
  ['indentation', INDENTED_TEXT],
  ['CRLF line endings', `${INDENTED_TEXT}\n`.replaceAll('\n', '\r\n')],
  ['reordered keys', JSON.stringify(JSON.parse(TEXT, reverseKeys))],
])('reads a backup with %s', async (_, text) => {
  expect(await parseText(text)).toEqual({ items: ITEMS, settings: SETTINGS, skippedCount: 0 });
});

test.each([
  ['an empty file', 'truncated', ''],
  ['half of a backup', 'truncated', TEXT.slice(0, TEXT.length / 2)],
  ['a backup without its last byte', 'truncated', TEXT.slice(0, -1)],
  ['a backup without items', 'truncated', replaceFields({ items: undefined })],
  ['a backup without a version', 'truncated', replaceFields({ formatVersion: undefined })],
  ['plain text', 'foreign', 'Buy milk'],
  ['JSON from another app', 'foreign', '{"formatVersion":1,"items":[]}'],
  ['a JSON array', 'foreign', '[]'],
  ['a backup saved as UTF-16', 'foreign', Buffer.from(TEXT, 'utf16le').toString()],
  ['format version 2', 'newerVersion', replaceFields({ formatVersion: 2 })],
])('refuses %s as %s', async (_, error, text) => {
  expect(await parseText(text)).toBe(error);
});

test('skips and counts a damaged record', async () => {
  const text = replaceFields({ items: [{ id: 'a' }, ...ITEMS] });

  expect(await parseText(text)).toMatchObject({ items: ITEMS, skippedCount: 1 });
});

test('does not export cancelled items', () => {
  const text = serializeBackup([buildItem({ status: 'cancelled' })], SETTINGS, NOW);

  expect(JSON.parse(text).items).toEqual([]);
});

test('refuses a backup that was saved in a legacy code page', async () => {
  const text = serializeBackup([buildItem({ status: 'recalled', detail: 'Café' })], SETTINGS, NOW);

  expect(await parseText(Buffer.from(text, 'latin1').toString('utf8'))).toBe('foreign');
});

test('keeps a replacement character that is part of a detail', async () => {
  const text = serializeBackup(
    [buildItem({ status: 'recalled', detail: 'a\ufffd' })],
    SETTINGS,
    NOW,
  );

  expect(await parseText(text)).toMatchObject({ items: [{ detail: 'a\ufffd' }] });
});
