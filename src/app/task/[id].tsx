export { TaskScreen as default } from '@/features/history/TaskScreen';
