import { createDefaultSettings } from '@/domain/settings';

import { createSampleHistory } from '../sampleData';

import type { PreviewServices } from './createPreviewServices';

/** Reloads as a fresh install, holding `storedValues` if any are given. */
export function resetPreview(storedValues: Record<string, unknown> = {}): void {
  sessionStorage.clear();
  localStorage.clear();
  for (const [key, value] of Object.entries(storedValues)) {
    localStorage.setItem(key, JSON.stringify(value));
  }
  location.assign('/');
}

export function loadSampleData(
  { system }: PreviewServices,
  itemCount: number,
  itemsPerDay: number,
): void {
  const language = system.getLanguage();
  resetPreview({
    items: createSampleHistory({ itemCount, itemsPerDay, language, now: Date.now() }),
    settings: { ...createDefaultSettings(language), onboardingDone: true },
  });
}
