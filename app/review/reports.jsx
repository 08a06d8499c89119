export { default } from '@/components/review/reports/Reports';
