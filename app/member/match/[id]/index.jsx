export { default } from '@/components/matches/MatchDetail';
