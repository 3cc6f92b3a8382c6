export { ProjectForm as default } from '@/components/admin/records/ProjectForm';
