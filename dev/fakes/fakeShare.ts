import { createStore, type StoreApi } from 'zustand/vanilla';

import { getByteLength } from '@/data/valueSize';
import type { PickedFile, ShareGateway } from '@/services/types';

interface FakeShareState {
  sharedTexts: string[];
  sharedFiles: { fileName: string; json: string }[];
  /** What the picker returns. Null means that the user closes it. */
  pickedFile: PickedFile | null;
}

export interface FakeShare extends ShareGateway {
  state: StoreApi<FakeShareState>;
}

export function createFakeShare(): FakeShare {
  const state = createStore<FakeShareState>(() => ({
    sharedTexts: [],
    sharedFiles: [],
    pickedFile: null,
  }));
  const { getState, setState } = state;
  return {
    state,
    shareText: async (text) => setState({ sharedTexts: [...getState().sharedTexts, text] }),
    shareJsonFile: async (fileName, json) =>
      setState({ sharedFiles: [...getState().sharedFiles, { fileName, json }] }),
    pickFile: async () => getState().pickedFile,
  };
}

export function createPickedFile(text: string): PickedFile {
  return { sizeBytes: getByteLength(text), readText: async () => text };
}
