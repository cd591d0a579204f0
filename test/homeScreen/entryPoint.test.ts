jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () =>
  require('@/services/device/__tests__/nativeModules').createExpoMock({
    ...require('@/services/device/__tests__/nativeCalendar').nativeModules,
    ...require('@/services/device/__tests__/nativeNotifications').nativeModules,
  }),
);
// `registerApp` calls `require.context`, which only Metro provides.
jest.mock('@/registerApp', () => ({
  registerApp: jest.fn(require('@/state/createAppStore').createAppStore),
}));

/** Runs index.ts in a new JavaScript runtime, which has no quick actions module. */
function runEntryPoint(widgetModule) {
  jest.resetModules();
  const { AppRegistry, NativeModules } = require('react-native');
  NativeModules.AndroidWidget = widgetModule;
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  require('../../index');
  return { registerHeadlessTask, registerApp: require('@/registerApp').registerApp };
}

test('starts the app without the widget where its native module is absent', () => {
  const { registerApp, registerHeadlessTask } = runEntryPoint(undefined);

  expect(registerApp).toHaveBeenCalledTimes(1);
  expect(registerHeadlessTask).not.toHaveBeenCalled();
});

test("registers the widget's task before any screen mounts", () => {
  const { registerHeadlessTask } = runEntryPoint({});

  expect(registerHeadlessTask).toHaveBeenCalledWith('RNWidgetBackgroundTask', expect.any(Function));
});
