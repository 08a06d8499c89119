export { default } from '@/components/today/PickProfile';
