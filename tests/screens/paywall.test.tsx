import { screen } from '@testing-library/react-native';

import { unavailableBilling } from '@/adapters/billing';
import { tap } from '@tests/support/actions';
import { renderApp } from '@tests/support/renderApp';

function renderPaywall(billingState = 'free', url = '/paywall') {
  return renderApp({ url, arrange: ({ adapters }) => adapters.billing.setState(billingState) });
}

describe('the paywall', () => {
  it('lists the feature that opened it first', async () => {
    await renderPaywall('free', '/paywall?feature=backup');

    const [firstTitle] = screen.getAllByText(/^(Multi-tag filter|Reminders|Backup and restore)$/);
    expect(firstTitle).toHaveTextContent('Backup and restore');
  });

  it('ignores an unknown feature in a link', async () => {
    await renderPaywall('free', '/paywall?feature=unknown');

    expect(screen.getByText('More peace of mind for your business')).toBeOnTheScreen();
  });

  it('returns to the screen that opened it, unlocked, after a purchase', async () => {
    await renderPaywall('free', '/passcode');
    await tap('See Najimi Plus');

    await tap('Subscribe');
    await tap('Continue');

    expect(screen.getByRole('button', { name: 'Set passcode' })).toBeOnTheScreen();
  });

  it('sends one request while a purchase is pending', async () => {
    const { adapters } = await renderPaywall();
    const purchase = jest
      .spyOn(adapters.billing, 'purchase')
      .mockReturnValue(new Promise(() => {}));

    await tap('Subscribe');
    await tap('Subscribe');

    expect(screen.getByText('Waiting for the store…')).toBeOnTheScreen();
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['restorable', 'Restore purchases', 'Welcome to Najimi Plus'],
    ['free', 'Restore purchases', 'No active subscription was found for this store account.'],
    ['cancelled', 'Subscribe', 'Purchase cancelled. You have not been charged.'],
    ['failing', 'Subscribe', 'The store could not complete this. Please try again.'],
    ['offline', 'Subscribe', 'Offline – try again later'],
  ])('in the billing state %s answers "%s" with "%s"', async (billingState, label, message) => {
    await renderPaywall(billingState);

    await tap(label);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('says that purchases are unavailable in a build without a store', async () => {
    await renderApp({ url: '/paywall', adapters: { billing: unavailableBilling } });

    expect(screen.getByText(/Purchases are not available/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });
});
