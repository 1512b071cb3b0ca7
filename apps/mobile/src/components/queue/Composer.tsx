export { Composer } from '@/components/composer/Composer';
