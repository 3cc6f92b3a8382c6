export { SchemeSearch as default } from '@/components/schemes/SchemeSearch';
