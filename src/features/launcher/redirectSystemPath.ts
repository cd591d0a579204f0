import type { NativeIntent } from 'expo-router';

import { parseCaptureUrl, removeQuery } from '@/domain/captureLink';

export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path, initial }) => {
  // The router opens its initial URL again on every mount, so `useLinkCapture` handles these.
  if (parseCaptureUrl(path) !== null) return initial ? '/' : null;
  // No screen reads a query, and the router throws on one that holds a malformed launch URL.
  return removeQuery(path);
};
