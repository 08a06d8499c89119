export { default } from '@/components/dates/DateScreen';
