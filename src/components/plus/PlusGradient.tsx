import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

/** Fills its parent, which clips it to its own shape. */
export function PlusGradient() {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.accentLight, colors.accent]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
