export { default } from '@/components/eligibility/Blocked';
