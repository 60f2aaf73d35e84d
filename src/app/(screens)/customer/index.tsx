export { CustomerDetailScreen as default } from '@/components/customer/CustomerDetailScreen';
