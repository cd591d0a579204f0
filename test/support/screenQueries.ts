import { screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

type TextMatch = string | RegExp;

/** Android text has word joiners between Hangul syllables. */
const TEXT_OPTIONS = {
  normalizer: (text: string) => text.replaceAll('\u2060', '').replace(/\s+/g, ' ').trim(),
};

export function queryOpenSheet() {
  return screen.container.queryAll(({ type }) => type === 'Modal').at(-1) ?? null;
}

/** An open sheet is modal, so only its controls can be reached. */
function getInteractiveScope() {
  const sheet = queryOpenSheet();
  return sheet === null ? screen : within(sheet);
}

export function getControl(name: TextMatch, role = 'button') {
  return getInteractiveScope().getByRole(role, { name });
}

export function queryControl(name: TextMatch, role = 'button') {
  return getInteractiveScope().queryByRole(role, { name });
}

/** Returns the accessible names of the matching controls, in screen order. */
export function listControlNames(role = 'button', name?: TextMatch): string[] {
  return getInteractiveScope()
    .queryAllByRole(role, { name })
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

export function expectControl(name: TextMatch, role = 'button') {
  expect(getControl(name, role)).toBeOnTheScreen();
}

export function expectText(text: TextMatch) {
  expect(screen.getAllByText(text, TEXT_OPTIONS)[0]).toBeOnTheScreen();
}

export function expectLabel(label: TextMatch) {
  expect(screen.getAllByLabelText(label)[0]).toBeOnTheScreen();
}

/** Asserts that `text` is neither shown nor spoken. */
export function expectNoText(text: TextMatch) {
  expect(screen.queryByText(text, TEXT_OPTIONS)).not.toBeOnTheScreen();
  expect(screen.queryByLabelText(text)).not.toBeOnTheScreen();
}

export function expectPathname(pathname: string) {
  expect(screen).toHavePathname(pathname);
}

/** Returns the list to which each later screen-reader announcement is appended. */
export function recordAnnouncements() {
  const announcements: string[] = [];
  jest
    .spyOn(AccessibilityInfo, 'announceForAccessibility')
    .mockImplementation((text) => announcements.push(text));
  return announcements;
}
