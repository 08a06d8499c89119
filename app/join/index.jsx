export { default } from '@/components/navigation/RedirectHome';
