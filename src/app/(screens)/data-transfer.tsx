export { DataTransferScreen as default } from '@/components/dataTransfer/DataTransferScreen';
