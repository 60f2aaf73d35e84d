export { ProductListScreen as default } from '@/components/product/ProductListScreen';
