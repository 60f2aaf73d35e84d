import { listRetainedEntries, listTemporaryNames } from '@/db/catalog';
import { DEFAULT_PREFERENCES } from '@/domain/preferences';
import { InMemoryServer } from '@dev/fakes/inMemoryServer';
import {
  backUpPhone,
  createPhone,
  createServerAdapters,
  getOwnerAccount,
  readPhoneData,
  restartPhone,
  restorePhone,
  storePhotoFile,
} from '@tests/support/backup';
import { interceptSteps } from '@tests/support/interceptSteps';
import { addChart, addCustomer } from '@tests/support/records';

import { runLaunchMaintenance } from '../launchMaintenance';
import { openAppContext } from '../openAppContext';
import { undoRestore } from '../retainedDatabase';
import { storedPreferences } from '../storedPreferences';

async function createPhoneWithData(server, name, theme) {
  const phone = await createPhone(server);
  const { id: customerId } = await addCustomer(phone.database, { name });
  await addChart(phone.database, { customerId, photoHashes: [await storePhotoFile(phone, name)] });
  await storedPreferences.write(phone.adapters.keyValueStorage, { ...DEFAULT_PREFERENCES, theme });
  return phone;
}

/**
 * Runs `operation` until its step `stepIndex` fails once or the app is killed there, and launches
 * the app again. The outcome is 'uninterrupted' when the operation has fewer steps.
 */
async function interruptOperation(phone, interruption, stepIndex, operation) {
  let remainingStepCount = Infinity;
  let reportKill;
  const kill = new Promise((resolve) => (reportKill = resolve));
  phone.adapters.sqlDriver.closeAll();
  const adapters = interceptSteps(phone.adapters, async () => {
    if (remainingStepCount-- !== 0) return;
    if (interruption === 'failure') throw new Error(`Injected failure at step ${stepIndex}`);
    reportKill('killed');
    await new Promise(() => undefined);
  });
  const context = await openAppContext(adapters, phone.migrations);

  remainingStepCount = stepIndex;
  const settlement = operation(context).then(
    () => 'resolved',
    () => 'rejected',
  );
  const result = await Promise.race([settlement, kill]);
  const outcome = remainingStepCount >= 0 ? 'uninterrupted' : result;

  const restartedPhone = await restartPhone(phone);
  await runLaunchMaintenance(restartedPhone);
  return { outcome, restartedPhone };
}

/** Calls `runStep` with 0, 1, 2 … until it returns 'uninterrupted', and returns the outcomes. */
async function sweepSteps(runStep) {
  const outcomes = [];
  while (outcomes.at(-1) !== 'uninterrupted') outcomes.push(await runStep(outcomes.length));
  return outcomes;
}

/** A rejection must leave `before` and a resolution `after`; a kill may leave either. */
async function expectAllOrNothing({ outcome, restartedPhone }, before, after) {
  const allowedData = { rejected: [before], killed: [before, after] }[outcome] ?? [after];
  expect(allowedData).toContainEqual(await readPhoneData(restartedPhone));
  expect(await listTemporaryNames(restartedPhone.catalog)).toEqual([]);
}

describe.each([
  ['failure', 'rejected'],
  ['kill', 'killed'],
])('a %s at each step', (interruption, expectedOutcome) => {
  beforeEach(() => {
    // A request that a kill stops would leave its timeout pending.
    jest.useFakeTimers();
    console.warn.mockImplementation(() => undefined);
  });

  it('of a backup leaves the data unchanged and stores no partial snapshot', async () => {
    const phone = await createPhoneWithData(new InMemoryServer(), 'Local', 'light');
    const data = await readPhoneData(phone);

    const outcomes = await sweepSteps(async (stepIndex) => {
      const server = new InMemoryServer();
      Object.assign(phone.adapters, createServerAdapters(server));
      const run = await interruptOperation(phone, interruption, stepIndex, (context) =>
        backUpPhone(server, context),
      );
      await expectAllOrNothing(run, data, data);
      for (const { summary } of getOwnerAccount(server).snapshots.values()) {
        const newPhone = await createPhone(server);
        await restorePhone(server, newPhone, summary);
        expect(await readPhoneData(newPhone)).toEqual(data);
      }
      return run.outcome;
    });

    expect(outcomes).toContain(expectedOutcome);
  });

  it('of a restore leaves the old data or the restored data, each with its preferences', async () => {
    const server = new InMemoryServer();
    const sourcePhone = await createPhoneWithData(server, 'Remote', 'dark');
    const snapshot = await backUpPhone(server, sourcePhone);
    const restoredData = await readPhoneData(sourcePhone);

    const outcomes = await sweepSteps(async (stepIndex) => {
      const phone = await createPhoneWithData(server, 'Local', 'light');
      const localData = await readPhoneData(phone);
      const run = await interruptOperation(phone, interruption, stepIndex, (context) =>
        restorePhone(server, context, snapshot),
      );
      await expectAllOrNothing(run, localData, restoredData);
      for (const { name } of await listRetainedEntries(run.restartedPhone.catalog)) {
        await undoRestore(run.restartedPhone, name);
      }
      expect(await readPhoneData(run.restartedPhone)).toEqual(localData);
      phone.adapters.sqlDriver.closeAll();
      return run.outcome;
    });

    expect(outcomes).toContain(expectedOutcome);
  });

  it('of an undo keeps both databases, each with its preferences', async () => {
    const server = new InMemoryServer();
    const sourcePhone = await createPhoneWithData(server, 'Remote', 'dark');
    const snapshot = await backUpPhone(server, sourcePhone);
    const restoredData = await readPhoneData(sourcePhone);
    const undoLatest = async (context) =>
      undoRestore(context, (await listRetainedEntries(context.catalog))[0].name);

    const outcomes = await sweepSteps(async (stepIndex) => {
      const phone = await createPhoneWithData(server, 'Local', 'light');
      const localData = await readPhoneData(phone);
      await restorePhone(server, phone, snapshot);
      const run = await interruptOperation(phone, interruption, stepIndex, undoLatest);
      await expectAllOrNothing(run, restoredData, localData);
      const liveData = await readPhoneData(run.restartedPhone);
      await undoLatest(run.restartedPhone);
      expect([liveData, await readPhoneData(run.restartedPhone)]).toEqual(
        expect.arrayContaining([localData, restoredData]),
      );
      return run.outcome;
    });

    expect(outcomes).toContain(expectedOutcome);
  });
});
