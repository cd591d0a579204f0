import { toPermissionStatus } from '../toPermissionStatus';

test('maps a denial that still allows a prompt to undetermined', () => {
  const response = { status: 'denied', granted: false, canAskAgain: true };

  expect(toPermissionStatus(response)).toBe('undetermined');
});

test('maps a held Android permission with notifications turned off to denied', () => {
  const response = { status: 'denied', granted: true, canAskAgain: true };

  expect(toPermissionStatus(response)).toBe('denied');
});
