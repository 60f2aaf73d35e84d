import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { tap } from '@tests/support/actions';
import { renderApp } from '@tests/support/renderApp';

import { version } from '../../package.json';

describe('Other', () => {
  afterEach(() => useLocales.mockReturnValue([{ languageCode: 'en' }]));

  it('shows the version', async () => {
    await renderApp({ url: '/other' });

    expect(screen.getByText(version)).toBeOnTheScreen();
  });

  it('follows the system language', async () => {
    useLocales.mockReturnValue([{ languageCode: 'ja' }]);

    await renderApp({ url: '/other' });

    expect(screen.getByRole('heading', { name: 'その他' })).toBeOnTheScreen();
  });

  it('keeps the chosen language after a restart', async () => {
    const { restartApp } = await renderApp({ url: '/other' });
    await tap(/Language/);
    await tap('日本語', 'radio');

    await restartApp();

    expect(screen.getByRole('heading', { name: 'その他' })).toBeOnTheScreen();
  });

  it('applies the chosen theme', async () => {
    await renderApp({ url: '/other' });

    await tap(/Theme/);
    await tap('Dark', 'radio');

    expect(screen.getByRole('heading', { name: 'Other' })).toHaveStyle({ color: '#ffffff' });
  });
});
