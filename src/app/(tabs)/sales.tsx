export { SalesScreen as default } from '@/components/salesReport/SalesScreen';
