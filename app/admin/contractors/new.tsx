export { ContractorForm as default } from '@/components/admin/records/ContractorForm';
