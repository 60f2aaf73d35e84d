export { TagListScreen as default } from '@/components/tag/TagListScreen';
