export { EventForm as default } from '@/components/admin/records/EventForm';
