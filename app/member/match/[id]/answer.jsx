export { default } from '@/components/cards/AnswerScreen';
