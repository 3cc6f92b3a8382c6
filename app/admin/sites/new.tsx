export { SiteForm as default } from '@/components/admin/sites/SiteForm';
