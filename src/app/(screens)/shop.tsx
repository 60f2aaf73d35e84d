export { ShopScreen as default } from '@/components/receipt/ShopScreen';
