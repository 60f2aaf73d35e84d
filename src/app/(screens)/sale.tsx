export { SaleEditScreen as default } from '@/components/sale/SaleEditScreen';
