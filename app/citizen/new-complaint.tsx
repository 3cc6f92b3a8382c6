export { NewComplaintFlow as default } from '@/components/complaints/filing/NewComplaintFlow';
