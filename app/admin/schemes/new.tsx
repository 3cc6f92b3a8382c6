export { SchemeForm as default } from '@/components/admin/schemes/SchemeForm';
