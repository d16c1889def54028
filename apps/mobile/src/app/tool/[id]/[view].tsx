export { ToolGate as default } from '@/frame/ToolGate';
