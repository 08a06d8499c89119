export { default } from '@/components/verification/Verification';
