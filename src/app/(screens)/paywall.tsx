export { PaywallScreen as default } from '@/components/plus/PaywallScreen';
