import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareGateway } from '../types';

import { resolveNullOnErrorCode } from './resolveNullOnErrorCode';

/** The Android code, then the iOS code. */
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** A JSON filter would hide a backup that a messenger saved as `application/octet-stream`. */
const PICKER_MIME_TYPE = '*/*';

export const shareGateway: ShareGateway = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareJsonFile(fileName, json) {
    // On Android the receiving app may read the file after `shareAsync` resolves, so each export
    // deletes the previous file instead of its own.
    const exportDirectory = new Directory(Paths.cache, 'exports');
    if (exportDirectory.exists) exportDirectory.delete();
    exportDirectory.create();

    const file = new File(exportDirectory, fileName);
    await file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    const selection = await resolveNullOnErrorCode(
      // Only this deprecated overload rejects; the newer one reports any failure as `canceled`.
      File.pickFileAsync(undefined, PICKER_MIME_TYPE),
      PICKER_CANCELLED_CODES,
    );
    const file = Array.isArray(selection) ? selection[0] : selection;
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
