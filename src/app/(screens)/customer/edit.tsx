export { CustomerEditScreen as default } from '@/components/customer/CustomerEditScreen';
