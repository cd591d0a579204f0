export { ErrorScreen as ErrorBoundary } from '@/features/shell/ErrorScreen';
export { RootLayout as default } from '@/features/shell/RootLayout';

// A screen that a link opens has the tabs below it, so Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
