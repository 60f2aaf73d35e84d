export { CustomerListScreen as default } from '@/components/customer/CustomerListScreen';
