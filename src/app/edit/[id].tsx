export { EditScreen as default } from '@/features/detail/EditScreen';
