export { FeedbackForm as default } from '@/components/feedback/FeedbackForm';
