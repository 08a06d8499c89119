export { default } from '@/components/signup/SignUp';
