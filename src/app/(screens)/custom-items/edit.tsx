export { CustomItemEditScreen as default } from '@/components/customItem/CustomItemEditScreen';
