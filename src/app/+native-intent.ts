export { redirectSystemPath } from '@/features/launcher/redirectSystemPath';
