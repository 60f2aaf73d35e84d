import { defineScene } from './defineScene';
import { enterPasscode } from '../e2e/support/passcode';

defineScene('passcode for a free user', { url: '/passcode' }, ({ capture }) =>
  capture('passcode-paywalled'),
);

defineScene('passcode', { url: '/passcode', isSubscriber: true }, async (scene) => {
  const { page, t, tap, capture } = scene;
  await capture('passcode-off');
  await tap(t('passcode.actions.set'));
  await enterPasscode(page, '1234');
  await enterPasscode(page, '4321');
  await capture('passcode-mismatch');
  await enterPasscode(page, '1234');
  await enterPasscode(page, '1234');
  await page.getByRole('switch').click();
  await capture('passcode-on');
  await page.getByRole('switch').click();

  await page.reload();
  await enterPasscode(page, '12');
  await capture('lock');
  await tap(t('passcode.forgot'));
  await capture('lock-forgot');
  await tap(t('common.back'));
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) await enterPasscode(page, '0000');
  await capture('lock-wait');
});
