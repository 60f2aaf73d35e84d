export { ChartEditScreen as default } from '@/components/chart/ChartEditScreen';
