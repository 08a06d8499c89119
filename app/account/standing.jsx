export { default } from '@/components/settings/Standing';
