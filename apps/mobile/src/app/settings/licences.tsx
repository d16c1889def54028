export { LicencesRoute as default } from '@/frame/lazyRoutes';
