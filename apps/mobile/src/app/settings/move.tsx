export { MoveRoute as default } from '@/frame/lazyRoutes';
