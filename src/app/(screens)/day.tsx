export { DayScreen as default } from '@/components/timetable/DayScreen';
