export { HolidayForm as default } from '@/components/admin/records/HolidayForm';
