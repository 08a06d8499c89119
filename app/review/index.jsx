export { default } from '@/components/review/applicants/Applicants';
