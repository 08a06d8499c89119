export { default } from '@/components/settings/HouseRulesScreen';
