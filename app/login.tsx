export { LoginForm as default } from '@/components/account/LoginForm';
