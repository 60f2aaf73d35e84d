export { FeatureRequestScreen as default } from '@/components/featureRequest/FeatureRequestScreen';
