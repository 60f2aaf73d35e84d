import { screen } from '@testing-library/react-native';

import { advanceTime, tap } from '@tests/support/actions';
import { suspendApp } from '@tests/support/appState';
import { renderApp } from '@tests/support/renderApp';

function renderAsSubscriber(url = '/subscription') {
  return renderApp({ url, arrange: ({ adapters }) => adapters.billing.setState('subscribed') });
}

describe('the Subscription screen', () => {
  it('shows the free plan on a fresh install', async () => {
    await renderApp({ url: '/subscription' });

    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  it('shows the expiry after a purchase', async () => {
    await renderApp({ url: '/subscription' });

    await tap('Subscribe');

    expect(screen.getByText('Active until Feb 14, 2027')).toBeOnTheScreen();
  });

  it('keeps the cached status after an offline restart', async () => {
    const { adapters, restartApp } = await renderAsSubscriber();
    await adapters.billing.setState('offline');

    await restartApp();

    expect(screen.getByText('Active until Feb 14, 2027')).toBeOnTheScreen();
  });

  it('shows a lapse on foreground', async () => {
    const { adapters } = await renderAsSubscriber();
    await adapters.billing.setState('lapsed');

    await suspendApp();

    expect(screen.getByText('Ended on Jan 13, 2027')).toBeOnTheScreen();
  });

  it('shows a lapse when the period ends while the app is open and offline', async () => {
    const { adapters } = await renderAsSubscriber();
    await adapters.billing.setState('offline');

    jest.setSystemTime(new Date(2027, 1, 14, 12, 1));
    await advanceTime(15_000);

    expect(await screen.findByText('Ended on Feb 14, 2027')).toBeOnTheScreen();
  });
});

describe('the Subscription row in Other', () => {
  it.each([
    ['free', /Free plan/],
    ['subscribed', /Active/],
    ['lapsed', /Expired/],
  ])('shows the status of a %s user', async (state, expectedText) => {
    await renderApp({ url: '/other', arrange: ({ adapters }) => adapters.billing.setState(state) });

    expect(screen.getByRole('button', { name: 'Subscription' })).toHaveTextContent(expectedText);
  });
});

describe('the ad banner', () => {
  it('opens the paywall from the calendar', async () => {
    await renderApp();

    await tap('Remove ads');

    expect(screen.getByText('Use Najimi without ads, and more')).toBeOnTheScreen();
  });

  it('is absent for a subscriber', async () => {
    await renderAsSubscriber('/');

    expect(screen.queryByText('Advertisement')).toBeNull();
  });

  it('returns after a lapse', async () => {
    const { adapters } = await renderAsSubscriber('/');
    await adapters.billing.setState('lapsed');

    await suspendApp();

    expect(screen.getByText('Advertisement')).toBeOnTheScreen();
  });
});
