import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { getAlarmTime } from '@/domain/item';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import type { PreviewServices } from './createPreviewServices';
import { CALENDAR_MODES, NOTIFIER_MODES, STORAGE_MODES, TEXT_SIZE_MODES } from './modes';
import { ModeSelect } from './ModeSelect';
import { loadSampleData, resetPreview } from './resetPreview';

const SAMPLE_URL = 'itta://capture/parcel';
const TIME_STEPS = { '+10 min': 10 * MINUTE_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS };

export function ControlPanel({ services }: { services: PreviewServices }): ReactNode {
  const { clock, notifier, calendar, storage, system, launcher } = services;
  const { scheduled, delivered } = useStore(notifier.state);
  const { events } = useStore(calendar.state);
  // On a phone these things change while the app is away, so each one ends with its return.
  const returnToApp = (): void => system.setForeground(true);

  function advanceTime(durationMs: number): void {
    system.setForeground(false);
    clock.advanceTime(durationMs);
    setTimeout(returnToApp, 0);
  }

  return (
    <>
      <h1>Simulated phone</h1>
      <ModeSelect
        label="Notifier"
        store={notifier.state}
        modes={NOTIFIER_MODES}
        onChange={returnToApp}
      />
      <ModeSelect
        label="Calendar access"
        store={calendar.state}
        modes={CALENDAR_MODES}
        onChange={returnToApp}
      />
      <ModeSelect
        label="Storage"
        store={storage.state}
        modes={STORAGE_MODES}
        onChange={returnToApp}
      />
      <ModeSelect
        label="Text size"
        store={system.state}
        modes={TEXT_SIZE_MODES}
        onChange={returnToApp}
      />

      <h2>Advance the clock</h2>
      {Object.entries(TIME_STEPS).map(([label, durationMs]) => (
        <button key={label} onClick={() => advanceTime(durationMs)}>
          {label}
        </button>
      ))}

      <h2>Open a link</h2>
      <button onClick={() => launcher.openUrl(SAMPLE_URL)}>{SAMPLE_URL}</button>

      <h2>Replace all data</h2>
      <button onClick={() => loadSampleData(services, 320, 5)}>Sample data</button>
      <button onClick={() => loadSampleData(services, 5000, 15)}>5,000 items</button>
      <button onClick={() => resetPreview()}>Fresh install</button>

      <h2>
        Notifications: {scheduled.length} scheduled, {delivered.length} in the tray
      </h2>
      {delivered.map((notification) => (
        <button
          key={notification.notificationId}
          onClick={() => notifier.tapNotification(notification)}
        >
          Open {format(notification.fireTime, 'H:mm:ss')}
        </button>
      ))}

      <h2>Calendar events: {events.length}</h2>
      <ul aria-label="Calendar events">
        {events.map(({ id, title, startAt, durationMin, alarmOffsetMin, calendarId }) => (
          <li key={id}>
            <strong>{title}</strong>
            {format(startAt, 'MMM d, H:mm')} · {durationMin} min · alarm{' '}
            {format(getAlarmTime(Date.parse(startAt), alarmOffsetMin), 'H:mm')} · {calendarId}
          </li>
        ))}
      </ul>
    </>
  );
}
