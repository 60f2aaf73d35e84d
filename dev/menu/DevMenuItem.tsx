import { Pressable, Text } from 'react-native';

export function DevMenuItem({ label, onPress }: { label: string; onPress: () => Promise<void> }) {
  return (
    <Pressable
      role="button"
      onPress={() => void onPress()}
      className="min-h-11 justify-center active:opacity-60"
    >
      <Text style={{ color: 'white', fontSize: 15 }}>{label}</Text>
    </Pressable>
  );
}
