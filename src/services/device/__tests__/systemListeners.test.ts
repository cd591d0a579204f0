import { AppState, Dimensions } from 'react-native';

import { systemGateway } from '../systemGateway';

import { createEventEmitter } from './nativeModules';

const listener = jest.fn();
let unsubscribe;

afterEach(() => {
  unsubscribe();
  listener.mockClear();
});

describe('foreground state', () => {
  const appStateEvents = createEventEmitter();

  function emitAppStates(...appStates) {
    for (const appState of appStates) {
      AppState.currentState = appState;
      appStateEvents.emit('change', appState);
    }
  }

  beforeEach(() => {
    AppState.addEventListener.mockImplementation(appStateEvents.addListener);
    emitAppStates('active');
    unsubscribe = systemGateway.addForegroundListener(listener);
  });

  test.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ])('maps %s to %s', (appState, expected) => {
    emitAppStates(appState);

    expect(systemGateway.isForeground()).toBe(expected);
  });

  test('reports leaving and returning once each', () => {
    emitAppStates('inactive', 'background', 'inactive', 'active');

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('reports nothing for a prompt that only makes the app inactive', () => {
    emitAppStates('inactive', 'active');

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribing', () => {
    unsubscribe();

    emitAppStates('background');

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('font scale', () => {
  function setWindowMetrics(overrides) {
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1, ...overrides } });
  }

  beforeEach(() => {
    setWindowMetrics({ fontScale: 1 });
    unsubscribe = systemGateway.addFontScaleListener(listener);
  });

  test('follows the system setting', () => {
    setWindowMetrics({ fontScale: 2 });

    expect(systemGateway.getFontScale()).toBe(2);
  });

  test('reports a change', () => {
    setWindowMetrics({ fontScale: 2 });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports nothing for a resize', () => {
    setWindowMetrics({ height: 500 });

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribing', () => {
    unsubscribe();

    setWindowMetrics({ fontScale: 2 });

    expect(listener).not.toHaveBeenCalled();
  });
});
