export { default } from '@/components/membership/Membership';
