import { type IconKey, isIconKey } from './icons';

export interface CaptureLink {
  /** Null when the link names no known icon. */
  iconKey: IconKey | null;
}

export function getCaptureUrl(iconKey: IconKey): string {
  return `itta://capture/${iconKey}`;
}

/** Also removes a fragment. */
export function removeQuery(url: string): string {
  return url.replace(/[?#].*/s, '');
}

/** Returns null unless `url` is below `itta://capture`. Case, query and fragment are ignored. */
export function parseCaptureUrl(url: string): CaptureLink | null {
  const baseUrl = removeQuery(url).toLowerCase();
  const [scheme, host, ...segments] = baseUrl.split('/').filter((segment) => segment !== '');
  if (scheme !== 'itta:' || host !== 'capture') return null;
  const path = segments.join('/');
  return { iconKey: isIconKey(path) ? path : null };
}
