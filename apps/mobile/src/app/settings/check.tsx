export { CheckRoute as default } from '@/frame/lazyRoutes';
