export { BackupRoute as default } from '@/frame/lazyRoutes';
