import { format } from 'date-fns/format';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { PreviewServices } from './createPreviewServices';
import { NotificationBanner } from './NotificationBanner';
import { usePreviewInsets } from './PreviewSafeArea';

/** What a phone draws over the app: the status bar, notifications and the share sheet. */
export function SystemOverlay({ services }: { services: PreviewServices }): ReactNode {
  const { notifier, share, getTime } = services;
  const { top } = usePreviewInsets();
  const sharedText = useStore(share.state).sharedTexts.at(-1);
  const [time, setTime] = useState(getTime);

  useEffect(() => {
    const timer = setInterval(() => setTime(getTime()), 1000);
    return () => clearInterval(timer);
  }, [getTime]);

  return (
    <div id="system-overlay">
      {top > 0 && (
        <div className="status-bar" style={{ height: top }}>
          {format(time, 'H:mm')}
        </div>
      )}
      <NotificationBanner notifier={notifier} />
      {sharedText !== undefined && (
        <section className="system-card share-sheet" aria-label="Share sheet">
          <p>{sharedText}</p>
          <div className="system-actions">
            <button onClick={() => share.state.setState({ sharedTexts: [] })}>
              Close the share sheet
            </button>
          </div>
        </section>
      )}
    </div>
  );
}
