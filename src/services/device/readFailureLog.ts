import { File, Paths } from 'expo-file-system';
import * as v from 'valibot';

import type { ReadFailureLog } from '../types';

const FILE_NAME = 'read-failures.json';
const KeysSchema = v.array(v.string());

export const readFailureLog: ReadFailureLog = {
  async readKeys() {
    const file = new File(Paths.document, FILE_NAME);
    return file.exists ? v.parse(KeysSchema, await file.json()) : [];
  },

  async writeKeys(keys) {
    // `write` is not atomic, so a process killed during it would leave truncated JSON in the log.
    const temporaryFile = new File(Paths.document, `${FILE_NAME}.tmp`);
    await temporaryFile.write(JSON.stringify(keys));
    await temporaryFile.move(new File(Paths.document, FILE_NAME), { overwrite: true });
  },
};
