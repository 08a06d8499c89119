export { default } from '@/components/safety/ReportThanks';
