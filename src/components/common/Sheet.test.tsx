import { render, screen } from '@testing-library/react-native';

import { DialogHost } from '@/components/layout/DialogHost';
import { SheetHost } from '@/components/layout/SheetHost';
import { LanguageProvider } from '@/i18n/LanguageProvider';
import { PaperThemeProvider } from '@/theme/PaperThemeProvider';
import { answerDialog, tap, waitUntilIdle } from '@tests/support/actions';

import { Sheet } from './Sheet';
import { Text } from './Text';

const onClose = jest.fn();

function TestScreen({ children }) {
  return (
    <LanguageProvider preference="en">
      <PaperThemeProvider>
        <DialogHost>
          <SheetHost>
            <Text>Screen content</Text>
            {children}
          </SheetHost>
        </DialogHost>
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
  it('hides the screen from screen readers', async () => {
    await renderSheet();

    expect(screen.queryByText('Screen content')).toBeNull();
  });

  it('exposes the screen again when it unmounts', async () => {
    await renderSheet();

    screen.rerender(null);

    expect(screen.getByText('Screen content')).toBeOnTheScreen();
  });

  it('exposes only the front one of two sheets', async () => {
    await renderSheet({ children: <Sheet title="Date" onClose={onClose} /> });

    expect(screen.getByRole('heading')).toHaveTextContent('Date');
  });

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
