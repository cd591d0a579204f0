import type { CaptureLink } from '@/domain/captureLink';
import type { IconKey } from '@/domain/icons';

import type { Unsubscribe } from './common';

export interface AppShortcut {
  iconKey: IconKey;
  title: string;
}

/** The ways to open the app with a capture: its icon's shortcuts, and capture links. */
export interface LauncherGateway {
  /** Replaces the shortcuts. Android rejects the call while the app has no activity. */
  setShortcuts: (shortcuts: readonly AppShortcut[]) => Promise<void>;
  /** Delivers each shortcut or link once, including one that arrived before any listener. */
  addCaptureListener: (listener: (link: CaptureLink) => void) => Unsubscribe;
}
