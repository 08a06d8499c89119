export { default } from '@/components/matches/MatchList';
