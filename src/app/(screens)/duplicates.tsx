export { DuplicateListScreen as default } from '@/components/merge/DuplicateListScreen';
