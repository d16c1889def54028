export { JoinRoute as default } from '@/frame/lazyRoutes';
