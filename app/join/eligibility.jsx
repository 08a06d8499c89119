export { default } from '@/components/eligibility/EligibilityForm';
