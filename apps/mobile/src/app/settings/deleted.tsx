export { DeletedRoute as default } from '@/frame/lazyRoutes';
