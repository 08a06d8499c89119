export { default } from '@/components/profileEditor/OwnProfile';
