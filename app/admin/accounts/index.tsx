export { AccountList as default } from '@/components/admin/accounts/AccountList';
