export { SiteHistory as default } from '@/components/attendance/history/SiteHistory';
