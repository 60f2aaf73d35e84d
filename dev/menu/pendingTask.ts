import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';

import { MIGRATIONS } from '@/db/bundledMigrations';
import { listRetainedEntries } from '@/db/catalog';
import { DEFAULT_PREFERENCES, type Language } from '@/domain/preferences';
import { openAppContext } from '@/services/openAppContext';
import { deleteRetainedDatabase } from '@/services/retainedDatabase';
import { storedPreferences } from '@/services/storedPreferences';

import type { DevAdapters } from '../createDevAdapters';
import { clearDatabase } from '../sampleData/clearDatabase';
import { SHOP_SIZES, seedDatabase } from '../sampleData/seedDatabase';
import { SHOP_PROFILES } from '../sampleData/shopProfile';

export type DevTask =
  { type: 'reset' } | { type: 'seed'; language: Language; size: keyof typeof SHOP_SIZES };

const PENDING_TASK_KEY = 'dev.pendingTask';

/** Tasks run at the next launch, before the app opens its database. */
export async function restartWithTask(task: DevTask): Promise<void> {
  await AsyncStorage.setItem(PENDING_TASK_KEY, JSON.stringify(task));
  await reloadAppAsync();
}

export async function runPendingTask(adapters: DevAdapters): Promise<void> {
  const json = await AsyncStorage.getItem(PENDING_TASK_KEY);
  if (json === null) return;
  await AsyncStorage.removeItem(PENDING_TASK_KEY);
  const task = JSON.parse(json) as DevTask;

  const context = await openAppContext(adapters, MIGRATIONS);
  await clearDatabase(context.database);
  if (task.type === 'seed') {
    const preferences = await storedPreferences.read(adapters.keyValueStorage);
    await seedDatabase(context.database, { ...SHOP_SIZES[task.size], language: task.language });
    await storedPreferences.write(adapters.keyValueStorage, {
      ...DEFAULT_PREFERENCES,
      theme: preferences.theme,
      language: task.language,
      chartTemplate: 'beauty',
      shop: SHOP_PROFILES[task.language],
    });
  }
  if (task.type === 'reset') {
    for (const { name } of await listRetainedEntries(context.catalog)) {
      await deleteRetainedDatabase(context, name);
    }
  }
  await context.database.close();
  await context.catalog.close();

  if (task.type === 'reset') {
    for (const { hash } of await adapters.photoStorage.list())
      await adapters.photoStorage.delete(hash);
    await AsyncStorage.clear();
  }
}
