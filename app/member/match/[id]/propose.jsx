export { default } from '@/components/dates/ProposeScreen';
