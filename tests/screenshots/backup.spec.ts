import { expect } from '@playwright/test';

import { defineScene } from './defineScene';
import { InMemoryServer } from '../../dev/fakes/inMemoryServer';

const API_PATH = '/backup-api';
const EMAIL = 'hanako.sato.hair-salon-komorebi@example.com';
const OPTIONS = { url: '/backup', storage: { 'dev.apiUrl': API_PATH } };

async function routeToServer(page) {
  const server = new InMemoryServer();
  await page.route(`**${API_PATH}/**`, async (route, request) => {
    const { status, headers, body } = await server.handleRequest({
      method: request.method(),
      path: new URL(request.url()).pathname.slice(API_PATH.length),
      headers: request.headers(),
      body: request.postDataBuffer() ?? new Uint8Array(),
    });
    await route.fulfill({ status, headers, body: Buffer.from(body) });
  });
  return server;
}

async function requestCode({ page, t, tap }) {
  await page.getByLabel(t('account.email.label'), { exact: true }).fill(EMAIL);
  await tap(t('account.email.send'));
  await expect(page.getByText(t('account.code.title'))).toBeVisible();
}

async function signIn(scene) {
  const server = await routeToServer(scene.page);
  await scene.tap(scene.t('account.signIn'));
  await requestCode(scene);
  await scene.page.getByLabel(scene.t('account.code.label')).fill(server.getLastCode(EMAIL));
  await expect(scene.page.getByText(scene.t('backup.list.empty.title'))).toBeVisible();
  return server;
}

function confirmRestore({ page, t }) {
  return page
    .getByTestId('dialog')
    .getByRole('button', { name: t('backup.restore') })
    .click();
}

/** Holds back the answers from the `requestCount`th request on, until the result is called. */
function holdRequests(server, requestCount) {
  const firstHeldCount = server.requests.length + requestCount;
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  server.interceptor = async (_request, respond) => {
    if (server.requests.length >= firstHeldCount) await release;
    return respond();
  };
  return releaseRequests;
}

/** Gives the account earlier backups by copying its only one. */
function addEarlierSnapshots(server) {
  const { snapshots } = server.auth.findAccount(EMAIL);
  const [{ summary, payload }] = snapshots.values();
  snapshots.clear();
  ['2026-12-28T21:40', '2027-01-04T19:02', '2027-01-11T20:15'].forEach((time, index) => {
    const id = summary.id.slice(0, -1) + index;
    const createdAt = new Date(`${time}+09:00`).toISOString();
    snapshots.set(id, {
      payload,
      summary: { ...summary, id, createdAt, sizeBytes: 5_800_000 + index * 800_000 },
    });
  });
}

defineScene('sign-in', OPTIONS, async (scene) => {
  const { page, t, tap, capture } = scene;
  const server = await routeToServer(page);
  await capture('backup-free');
  await tap(t('account.signIn'));
  await capture('sign-in-email');
  await requestCode(scene);
  await page.getByLabel(t('account.code.label')).fill('123');
  await capture('sign-in-code');
  await page
    .getByLabel(t('account.code.label'))
    .fill(server.getLastCode(EMAIL) === '000000' ? '111111' : '000000');
  await expect(page.getByText(t('account.code.problems.wrongCode'))).toBeVisible();
  await capture('sign-in-code-wrong');
});

defineScene(
  'backup and restore',
  { ...OPTIONS, shop: 'sample', isSubscriber: true },
  async (scene) => {
    const { page, t, tap, capture } = scene;
    const server = await signIn(scene);
    await capture('backup-empty');

    const releaseBackup = holdRequests(server, 10);
    await tap(t('backup.backUpNow'));
    await expect(page.getByText(t('backup.stages.records'))).toBeVisible();
    await capture('backup-running');
    releaseBackup();
    await expect(page.getByText(t('backup.succeeded.backup'))).toBeVisible();

    addEarlierSnapshots(server);
    await page.reload();
    const restoreName = new RegExp(`^${t('backup.restore')}`);
    await expect(page.getByRole('button', { name: restoreName })).toHaveCount(3);
    await capture('backup-list');
    await tap(restoreName);
    await capture('restore-dialog');

    const releaseRestore = holdRequests(server, 10);
    await confirmRestore(scene);
    await expect(page.getByText(t('backup.stages.records'))).toBeVisible();
    await capture('restore-running');
    releaseRestore();
    await expect(page.getByText(t('backup.retained.title'))).toBeVisible();
    await capture('restore-done');
    await tap(new RegExp(`^${t('common.undo')}`));
    await capture('restore-undo-dialog');
  },
);

defineScene('new phone', { ...OPTIONS, isSubscriber: true }, async (scene) => {
  const { page, t, tap, capture } = scene;
  const server = await signIn(scene);
  await tap(t('backup.backUpNow'));
  await expect(page.getByText(t('backup.succeeded.backup'))).toBeVisible();
  addEarlierSnapshots(server);
  await page.reload();
  await expect(page.getByText(t('backup.suggestion.title'))).toBeVisible();
  await capture('restore-new-phone');

  server.mode = 'refusing';
  await tap(t('backup.suggestion.action'));
  await confirmRestore(scene);
  await expect(page.getByText(t('backup.afterFailure.restore'))).toBeVisible();
  await capture('restore-failed');
});

defineScene('backup failures', { ...OPTIONS, isSubscriber: true }, async (scene) => {
  const { page, t, tap, capture } = scene;
  const server = await signIn(scene);
  await tap(t('account.delete'));
  await capture('account-delete-dialog');
  await tap(t('common.cancel'));

  server.mode = 'refusing';
  await page.reload();
  await tap(t('backup.backUpNow'));
  await expect(page.getByText(t('backup.afterFailure.backup'))).toBeVisible();
  await capture('backup-failed');

  await page.context().setOffline(true);
  await tap(t('common.retry'));
  await tap(t('backup.backUpNow'));
  await capture('backup-offline');
});

defineScene(
  'backup reminder',
  { shop: 'sample', isSubscriber: true, storage: { lastBackupAt: '"2027-01-05T11:00:00.000Z"' } },
  async ({ t, tap, capture }) => {
    await capture('backup-reminder');
    await tap(t('common.tabs.other'), 'tab');
    await capture('backup-row');
  },
);

defineScene('feature request', { url: '/feature-request' }, async ({ t, tap, capture }) => {
  await capture('feature-request');
  await tap(t('featureRequest.send'));
  await capture('feature-request-invalid');
});
