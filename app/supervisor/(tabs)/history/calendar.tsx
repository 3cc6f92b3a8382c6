export { CalendarHistory as default } from '@/components/attendance/history/CalendarHistory';
