export { AreaList as default } from '@/components/admin/records/AreaList';
