export { default } from '@/components/verification/ScreeningStatus';
