import { View } from 'react-native';

export function EmptyAdSlot() {
  return <View />;
}
