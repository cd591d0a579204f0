import { isAndroid } from '@/services/device/__tests__/nativeModules';

import { startNativeLauncher } from './nativeLauncher';

function subscribeListener(launcher) {
  const links = [];
  return { links, unsubscribe: launcher.addCaptureListener((link) => links.push(link)) };
}

describe.each([
  ['a link', { url: 'itta://capture/medicine' }, 'openUrl'],
  ['a quick action', { shortcutId: 'itta://capture/medicine' }, 'tapShortcut'],
])('%s', (_, launchOptions, openMethod) => {
  test('that started the app reaches the first listener', () => {
    const { launcher } = startNativeLauncher(launchOptions);

    expect(subscribeListener(launcher).links).toEqual([{ iconKey: 'medicine' }]);
  });

  test('that started the app is not replayed to a later listener', () => {
    const { launcher } = startNativeLauncher(launchOptions);
    subscribeListener(launcher).unsubscribe();

    expect(subscribeListener(launcher).links).toEqual([]);
  });

  test('is delivered again when it is used again', () => {
    const native = startNativeLauncher(launchOptions);
    const { links } = subscribeListener(native.launcher);

    native[openMethod]('itta://capture/medicine');

    expect(links).toEqual([{ iconKey: 'medicine' }, { iconKey: 'medicine' }]);
  });

  test('waits while there is no listener', () => {
    const native = startNativeLauncher();
    subscribeListener(native.launcher).unsubscribe();

    native[openMethod]('itta://capture/call');

    expect(subscribeListener(native.launcher).links).toEqual([{ iconKey: 'call' }]);
  });

  test('is delivered once while an old and a new activity both listen', () => {
    const native = startNativeLauncher();
    const listeners = [subscribeListener(native.launcher), subscribeListener(native.launcher)];

    native[openMethod]('itta://capture/call');

    expect(listeners.flatMap(({ links }) => links)).toEqual([{ iconKey: 'call' }]);
  });
});

test('ignores a link to another screen', () => {
  const { launcher } = startNativeLauncher({ url: 'itta://history' });

  expect(subscribeListener(launcher).links).toEqual([]);
});

test("registers a shortcut under its URL, with the platform's icon", async () => {
  const { launcher, setItems } = startNativeLauncher();

  await launcher.setShortcuts([{ iconKey: 'medicine', title: '약 담기' }]);

  expect(setItems).toHaveBeenCalledWith([
    {
      id: 'itta://capture/medicine',
      title: '약 담기',
      icon: isAndroid ? 'shortcut_medicine' : 'symbol:pills',
    },
  ]);
});

test('accepts shortcuts where the quick actions module is absent', async () => {
  const { launcher } = startNativeLauncher({ hasQuickActions: false });

  await expect(
    launcher.setShortcuts([{ iconKey: 'call', title: 'Call' }]),
  ).resolves.toBeUndefined();
});
