export { ShareScreen as default } from '@/features/dashboard/ShareScreen';
