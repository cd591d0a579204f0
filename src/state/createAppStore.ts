import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreServices, Unsubscribe } from '@/services/types';

import { createActionContext } from './actionContext';
import { type ArchiveActions, createArchiveActions } from './actions/archiveActions';
import { type BackupActions, createBackupActions } from './actions/backupActions';
import { type CaptureActions, createCaptureActions } from './actions/captureActions';
import { createHistoryActions, type HistoryActions } from './actions/historyActions';
import { createNotificationActions, type NotificationActions } from './actions/notificationActions';
import { createPermissionActions, type PermissionActions } from './actions/permissionActions';
import { createRecallActions, type RecallActions } from './actions/recallActions';
import { createSettingsActions, type SettingsActions } from './actions/settingsActions';
import { createStorageActions, type StorageActions } from './actions/storageActions';
import { type AppState, createInitialState } from './appState';
import { createCalendarSynchronizer } from './calendarSync';
import { startLifecycle } from './lifecycle';

/** No action rejects when a service fails: it logs the error and reports it in the state. */
export interface AppActions
  extends
    ArchiveActions,
    BackupActions,
    CaptureActions,
    HistoryActions,
    NotificationActions,
    PermissionActions,
    RecallActions,
    SettingsActions,
    StorageActions {
  /** Call after `loadState`. A headless task does not call it, so it starts no timer. */
  startLifecycle: () => Unsubscribe;
  showToast: (text: string) => void;
  hideToast: () => void;
}

export interface AppStore extends Omit<StoreApi<AppState>, 'setState'> {
  actions: AppActions;
}

export function createAppStore(services: CoreServices): AppStore {
  const store = createStore<AppState>(() => createInitialState(services));
  const context = createActionContext(services, store);
  const calendarSynchronizer = createCalendarSynchronizer(context);
  const storageActions = createStorageActions(context);
  const archiveActions = createArchiveActions(context);
  const recallActions = createRecallActions(context, calendarSynchronizer, archiveActions);
  const permissionActions = createPermissionActions(context, calendarSynchronizer);

  const actions: AppActions = {
    ...storageActions,
    ...archiveActions,
    ...recallActions,
    ...permissionActions,
    ...createCaptureActions(context, storageActions.loadState),
    ...createHistoryActions(context, calendarSynchronizer),
    ...createNotificationActions(context, recallActions, archiveActions, storageActions.loadState),
    ...createSettingsActions(context, permissionActions),
    ...createBackupActions(context),
    startLifecycle: () => startLifecycle(context, store, permissionActions),
    showToast: context.showToast,
    hideToast: () => store.setState({ toast: null }),
  };
  return { ...store, actions };
}
