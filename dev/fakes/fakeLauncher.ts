import { type CaptureLink, parseCaptureUrl } from '@/domain/captureLink';
import type { AppShortcut, LauncherGateway } from '@/services/types';

import { createEmitter } from './emitter';

export interface FakeLauncher extends LauncherGateway {
  shortcuts: readonly AppShortcut[];
  /** Acts as a tap on a shortcut or a link. Returns whether `url` is a capture link. */
  openUrl: (url: string) => boolean;
}

export function createFakeLauncher(): FakeLauncher {
  const linkEvents = createEmitter<CaptureLink>();
  const undeliveredLinks: CaptureLink[] = [];

  const launcher: FakeLauncher = {
    shortcuts: [],
    async setShortcuts(shortcuts) {
      launcher.shortcuts = shortcuts;
    },
    addCaptureListener(listener) {
      for (const link of undeliveredLinks.splice(0)) listener(link);
      return linkEvents.addListener(listener);
    },
    openUrl(url) {
      const link = parseCaptureUrl(url);
      if (link === null) return false;
      if (!linkEvents.emit(link)) undeliveredLinks.push(link);
      return true;
    },
  };
  return launcher;
}
