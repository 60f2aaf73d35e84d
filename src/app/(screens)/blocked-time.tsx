export { BlockedTimeEditScreen as default } from '@/components/blockedTime/BlockedTimeEditScreen';
