export { AreaForm as default } from '@/components/admin/records/AreaForm';
