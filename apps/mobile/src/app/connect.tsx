export { ConnectRoute as default } from '@/frame/lazyRoutes';
