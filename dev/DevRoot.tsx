import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { createAppRoot } from '@/AppRoot';

import { createDevAdapters } from './createDevAdapters';
import { DevMenu } from './menu/DevMenu';
import { runPendingTask } from './menu/pendingTask';

const adapters = createDevAdapters();
const AppRoot = createAppRoot(() => adapters);

export function DevRoot() {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void runPendingTask(adapters).finally(() => setIsReady(true));
  }, []);

  if (!isReady) return null;
  return (
    <View className="flex-1">
      <AppRoot />
      <DevMenu adapters={adapters} />
    </View>
  );
}
