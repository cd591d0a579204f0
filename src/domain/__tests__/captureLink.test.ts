import { parseCaptureUrl } from '../captureLink';

test.each([
  'itta://capture/medicine',
  'itta:///capture/medicine',
  'itta://capture/medicine/',
  'Itta://Capture/Medicine',
  'itta://capture/medicine?iconKey=call',
  'itta://capture/medicine#call',
])('reads the icon of %s', (url) => {
  expect(parseCaptureUrl(url)).toEqual({ iconKey: 'medicine' });
});

test.each([
  'itta://capture',
  'itta://capture/banana',
  'itta://capture/constructor',
  'itta://capture/medicine/call',
  'itta://capture/%E0%A4%A',
  'itta://capture?iconKey=call',
])('finds no icon in %s', (url) => {
  expect(parseCaptureUrl(url)).toEqual({ iconKey: null });
});

test.each(['', 'itta://', 'itta://history', 'itta://captured/call', 'other://capture/call'])(
  'does not treat "%s" as a capture link',
  (url) => {
    expect(parseCaptureUrl(url)).toBeNull();
  },
);
