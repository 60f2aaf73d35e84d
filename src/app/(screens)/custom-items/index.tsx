export { CustomItemListScreen as default } from '@/components/customItem/CustomItemListScreen';
