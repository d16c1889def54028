export { RestoreRoute as default } from '@/frame/lazyRoutes';
