import { render } from '@testing-library/react-native';

import { DialogHost } from '@/components/layout/DialogHost';
import { LanguageProvider } from '@/i18n/LanguageProvider';
import { PaperThemeProvider } from '@/theme/PaperThemeProvider';
import { answerDialog, tap, waitUntilIdle } from '@tests/support/actions';

import { Sheet } from './Sheet';

const onClose = jest.fn();

function TestScreen({ children }) {
  return (
    <LanguageProvider preference="en">
      <PaperThemeProvider>
        <DialogHost>{children}</DialogHost>
      </PaperThemeProvider>
    </LanguageProvider>
  );
}

async function renderSheet(props = {}) {
  jest.useFakeTimers();
  render(<Sheet title="Receipt" onClose={onClose} {...props} />, { wrapper: TestScreen });
  await waitUntilIdle();
}

describe('Sheet', () => {
  it('closes without a question when it is not dirty', async () => {
    await renderSheet();

    await tap('Close');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['Discard', 1],
    ['Keep editing', 0],
  ])('when dirty and answered with %s, calls onClose %i times', async (answer, expectedCount) => {
    await renderSheet({ isDirty: true });
    await tap('Close');

    await answerDialog(answer);

    expect(onClose).toHaveBeenCalledTimes(expectedCount);
  });
});
