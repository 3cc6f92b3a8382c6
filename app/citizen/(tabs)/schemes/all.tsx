export { AllSchemes as default } from '@/components/schemes/AllSchemes';
