export { default } from '@/components/welcome/SignInReturn';
