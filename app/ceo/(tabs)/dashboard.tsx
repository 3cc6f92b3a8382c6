export { HomeDashboard as default } from '@/components/oversight/HomeDashboard';
