export { PhotoViewerScreen as default } from '@/components/photo/PhotoViewerScreen';
