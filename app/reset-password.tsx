export { PasswordResetForm as default } from '@/components/account/PasswordResetForm';
