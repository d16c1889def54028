export { SettingsRoute as default } from '@/frame/lazyRoutes';
