import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Content that a dialog or a sheet can cover. Screen readers skip it while `isCovered`. */
export function Underlay({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  // A collapsable view exists natively only while aria-hidden is set, so each change would detach
  // and reattach the native views of its children.
  return (
    <View aria-hidden={isCovered} collapsable={false} className="flex-1">
      {children}
    </View>
  );
}
