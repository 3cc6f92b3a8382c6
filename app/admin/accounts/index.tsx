export { AccountList as default } from '@/components/accounts/AccountList';
