export { default } from '@/components/today/Today';
