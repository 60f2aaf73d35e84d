export { FollowUpScreen as default } from '@/components/followUp/FollowUpScreen';
