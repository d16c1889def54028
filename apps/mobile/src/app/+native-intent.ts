export { redirectSystemPath } from '@/frame/systemPaths';
