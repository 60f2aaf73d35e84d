export { ReservationEditScreen as default } from '@/components/reservation/ReservationEditScreen';
