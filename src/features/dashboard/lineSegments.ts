export interface LinePoint {
  dayIndex: number;
  rate: number;
}

/** Splits daily rates at each day without one, so that such a day is a gap and not 0%. */
export function getLineSegments(rates: readonly (number | null)[]): LinePoint[][] {
  const segments: LinePoint[][] = [[]];
  for (const [dayIndex, rate] of rates.entries()) {
    if (rate === null) segments.push([]);
    else segments.at(-1)?.push({ dayIndex, rate });
  }
  return segments.filter((segment) => segment.length > 0);
}
