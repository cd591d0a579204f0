import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareGateway } from '../shareGateway';

import { createCodedError, isAndroid } from './nativeModules';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => {
  jest.restoreAllMocks();
});

/** Like the library, the options overload turns every native rejection into a cancellation. */
function mockFilePicker(pickNativeFile) {
  jest.spyOn(File, 'pickFileAsync').mockImplementation((_options, mimeType) => {
    if (mimeType !== undefined) return pickNativeFile();
    return pickNativeFile().then(
      (result) => ({ result, canceled: false }),
      () => ({ result: null, canceled: true }),
    );
  });
}

test('passes text to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareGateway.shareText('21 of 27');

  expect(share).toHaveBeenCalledWith({ message: '21 of 27' });
});

describe('shareJsonFile', () => {
  test('shares a file that is still readable after the share sheet closes', async () => {
    await shareGateway.shareJsonFile('backup.json', '{"detail":"약"}');

    const [uri] = shareAsync.mock.lastCall;
    expect(await new File(uri).text()).toBe('{"detail":"약"}');
  });

  test('declares the JSON content type', async () => {
    await shareGateway.shareJsonFile('backup.json', '{}');

    const [, options] = shareAsync.mock.lastCall;
    expect(options).toEqual({ mimeType: 'application/json', UTI: 'public.json' });
  });

  test('keeps only the latest export in the cache', async () => {
    await shareGateway.shareJsonFile('first.json', '{}');
    await shareGateway.shareJsonFile('second.json', '{}');

    const fileNames = new Directory(Paths.cache, 'exports').list().map(({ name }) => name);
    expect(fileNames).toEqual(['second.json']);
  });

  test('rejects when the share sheet fails', async () => {
    shareAsync.mockRejectedValueOnce(createCodedError('ERR_SHARING_FAILED'));

    await expect(shareGateway.shareJsonFile('backup.json', '{}')).rejects.toThrow('SHARING_FAILED');
  });
});

describe('pickFile', () => {
  let file;

  beforeEach(async () => {
    file = new File(Paths.document, 'picked.json');
    await file.write('"약"');
    mockFilePicker(async () => file);
  });

  test('reports the size in bytes without reading the file', async () => {
    const readText = jest.spyOn(file, 'text');

    expect(await shareGateway.pickFile()).toMatchObject({ sizeBytes: 5 });
    expect(readText).not.toHaveBeenCalled();
  });

  test('reads the picked file as text', async () => {
    const pickedFile = await shareGateway.pickFile();

    expect(await pickedFile.readText()).toBe('"약"');
  });

  test('resolves to null when the user closes the picker', async () => {
    const code = isAndroid ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED';
    mockFilePicker(() => Promise.reject(createCodedError(code)));

    expect(await shareGateway.pickFile()).toBeNull();
  });

  test('rejects when the picker fails', async () => {
    mockFilePicker(() => Promise.reject(createCodedError('ERR_UNEXPECTED')));

    await expect(shareGateway.pickFile()).rejects.toThrow('ERR_UNEXPECTED');
  });
});
