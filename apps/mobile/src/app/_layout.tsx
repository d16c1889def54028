export { Root as default } from '@/frame/Root';
