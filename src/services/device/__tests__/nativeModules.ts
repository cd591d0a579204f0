import { Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

export function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

/** Builds an `expo` mock that replaces only native modules, so each library's JavaScript runs. */
export function createExpoMock(nativeModules) {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    isRunningInExpoGo: jest.fn(() => false),
    requireNativeModule: (name) => nativeModules[name] ?? expo.requireNativeModule(name),
  };
}

export function createEventEmitter() {
  const subscriptions = new Set();
  return {
    addListener(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    emit: (eventName, payload) =>
      [...subscriptions]
        .filter((subscription) => subscription.eventName === eventName)
        .map(({ listener }) => listener(payload)),
    removeAllListeners: () => subscriptions.clear(),
  };
}
