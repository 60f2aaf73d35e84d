export { OpenReservationsScreen as default } from '@/components/calendar/OpenReservationsScreen';
