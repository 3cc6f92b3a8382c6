export { ResolvedHistory as default } from '@/components/attendance/history/ResolvedHistory';
