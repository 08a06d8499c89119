export { default } from '@/components/safety/ReportForm';
