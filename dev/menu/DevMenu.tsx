import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { DevAdapters } from '../createDevAdapters';
import { BillingMenuItems } from './BillingMenuItems';
import { DevMenuItem } from './DevMenuItem';
import { restartWithTask, type DevTask } from './pendingTask';

const TASKS: Record<string, DevTask> = {
  'Load sample shop (English)': { type: 'seed', language: 'en', size: 'sample' },
  'Load sample shop (日本語)': { type: 'seed', language: 'ja', size: 'sample' },
  'Load 10,000 customers (takes a minute)': { type: 'seed', language: 'ja', size: 'large' },
  'Reset to a fresh install': { type: 'reset' },
};

/** A handle on the left edge of the screen that opens the developer menu. */
export function DevMenu({ adapters }: { adapters: DevAdapters }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.overlay}>
      {isOpen && (
        <ScrollView style={styles.panel}>
          {Object.entries(TASKS).map(([label, task]) => (
            <DevMenuItem key={label} label={label} onPress={() => restartWithTask(task)} />
          ))}
          <BillingMenuItems billing={adapters.billing} />
        </ScrollView>
      )}
      <Pressable
        role="button"
        aria-label="Developer menu"
        testID="developer-menu"
        hitSlop={8}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <Text style={styles.handleText}>{'D\nE\nV'}</Text>
      </Pressable>
    </View>
  );
}

const MENU_COLOR = '#3730a3';

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: '30%',
    left: 0,
    maxHeight: '60%',
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  panel: { backgroundColor: MENU_COLOR, paddingHorizontal: 16 },
  handle: {
    alignSelf: 'flex-start',
    backgroundColor: MENU_COLOR,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    paddingHorizontal: 2,
    paddingVertical: 8,
  },
  handleText: { color: 'white', fontSize: 9, textAlign: 'center' },
});
