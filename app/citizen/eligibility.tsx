export { EligibilityForm as default } from '@/components/schemes/EligibilityForm';
