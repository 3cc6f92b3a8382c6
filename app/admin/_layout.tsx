export { GuardedStack as default } from '@/components/navigation/GuardedStack';
