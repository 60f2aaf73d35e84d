export { deferSystemPath as redirectSystemPath } from '@/navigation/linkGate';
