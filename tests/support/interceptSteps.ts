function interceptMethods(target, beforeStep) {
  const entries = Object.entries(target).map(([name, method]) => [
    name,
    async (...args) => {
      await beforeStep();
      return method(...args);
    },
  ]);
  return Object.fromEntries(entries);
}

/**
 * Returns adapters that await `beforeStep` ahead of every database, storage and network call.
 * It can reject to fail that call, or never settle to stop the app there.
 */
export function interceptSteps(adapters, beforeStep) {
  const { sqlDriver, keyValueStorage, photoStorage, httpAdapter } = adapters;
  const open = async (name) => {
    return interceptMethods(await sqlDriver.open(name), beforeStep);
  };
  return {
    ...adapters,
    ...interceptMethods({ httpAdapter }, beforeStep),
    sqlDriver: interceptMethods({ open, delete: sqlDriver.delete }, beforeStep),
    keyValueStorage: interceptMethods(keyValueStorage, beforeStep),
    photoStorage: interceptMethods(photoStorage, beforeStep),
  };
}
