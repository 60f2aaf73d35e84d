export { ProductEditScreen as default } from '@/components/product/ProductEditScreen';
