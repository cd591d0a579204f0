export { FavoritesScreen as default } from '@/features/settings/FavoritesScreen';
