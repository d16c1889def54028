export { PrivacyRoute as default } from '@/frame/lazyRoutes';
