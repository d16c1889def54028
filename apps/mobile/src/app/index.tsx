export { Home as default } from '@/frame/Home';
