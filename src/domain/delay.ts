export const DEMO_DELAY_SECONDS = 5;
export const DELAY_PRESETS_MIN = [15, 30, 60, 120, 240] as const;

const MAX_DELAY_MIN = 1440;

export function isValidDelay(delayMin: number): boolean {
  return Number.isInteger(delayMin) && delayMin >= 1 && delayMin <= MAX_DELAY_MIN;
}

/** Accepts surrounding spaces, leading zeros and full-width digits. Returns null otherwise. */
export function parseDelay(text: string): number | null {
  if (!/^\s*[0-9０-９]+\s*$/.test(text)) return null;
  const delayMin = Number(text.normalize('NFKC'));
  return isValidDelay(delayMin) ? delayMin : null;
}
