export { default } from '@/components/matches/PartnerProfile';
