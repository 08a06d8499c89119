export { default } from '@/components/safety/EndedMatches';
