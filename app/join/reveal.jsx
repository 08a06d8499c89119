export { default } from '@/components/signup/Reveal';
