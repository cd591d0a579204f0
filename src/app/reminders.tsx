export { ReminderCheckScreen as default } from '@/features/settings/ReminderCheckScreen';
