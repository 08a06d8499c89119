export { default } from '@/components/cards/DraftScreen';
