import { screen } from '@testing-library/react-native';

import { findLatestChart } from '@/db/chartRepository';
import { answerDialog, enterText, pickDateTime, tap } from '@tests/support/actions';
import { failWrites } from '@tests/support/failWrites';
import { addChart, addCustomer, addReservation } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';

const NEW_CHART_URL = '/chart?customerId=hana';
const STORED_CHART_URL = '/chart?id=stored';
const STORED_CHART = {
  id: 'stored',
  customerId: 'hana',
  date: '2026-12-02',
  template: 'beauty',
  fields: { formula: 'Ash 8' },
  body: 'Root touch-up',
};

function renderChart(url, storedChart) {
  return renderApp({
    url,
    arrange: async ({ database }) => {
      await addCustomer(database, { id: 'hana', alertNote: 'Diamine allergy' });
      if (storedChart) await addChart(database, storedChart);
    },
  });
}

describe('Chart edit', () => {
  it('saves the date, the template, its fields and the notes', async () => {
    const { database } = await renderChart(NEW_CHART_URL);

    await pickDateTime('Date', '2027-01-10');
    await tap('Chiropractic', 'radio');
    await enterText('Complaint', 'Stiff neck');
    await tap('Pain, 0', 'radio');
    await enterText('Notes', 'Desk work');
    await tap('Save');

    expect(await findLatestChart(database, 'hana')).toMatchObject({
      date: '2027-01-10',
      template: 'chiro',
      fields: { complaint: 'Stiff neck', pain: '0' },
      body: 'Desk work',
    });
  });

  it("shows the customer's alert note", async () => {
    await renderChart(NEW_CHART_URL);

    expect(screen.getByText('Diamine allergy')).toBeOnTheScreen();
  });

  it('shows the error of an empty chart', async () => {
    await renderChart(NEW_CHART_URL);

    await tap('Save');

    expect(screen.getByText('Write something or add a photo')).toBeOnTheScreen();
  });

  it('clears the error of an empty chart when a field gets text', async () => {
    await renderChart(NEW_CHART_URL);
    await tap('Beauty', 'radio');
    await tap('Save');

    await enterText('Menu', 'Cut');

    expect(screen.queryByText('Write something or add a photo')).not.toBeOnTheScreen();
  });

  it("keeps another template's text after saving", async () => {
    const { restartApp } = await renderChart(STORED_CHART_URL, STORED_CHART);
    await enterText('Menu', 'Cut');

    await tap('Education', 'radio');
    await tap('Save');
    await restartApp();

    expect(screen.getByLabelText('Menu')).toHaveDisplayValue('Cut');
  });

  it('opens a new chart with the last template', async () => {
    const { restartApp } = await renderChart(NEW_CHART_URL);
    await tap('Education', 'radio');
    await enterText('Topic', 'Scales');
    await tap('Save');

    await restartApp();

    expect(screen.getByRole('radio', { name: 'Education' })).toBeChecked();
  });

  describe('started from the previous chart', () => {
    async function copyPreviousChart() {
      await renderChart(NEW_CHART_URL, STORED_CHART);
      await tap('Start from previous chart');
      await tap('Copy into the new chart');
    }

    it('shows its text', async () => {
      await copyPreviousChart();

      expect(screen.getByLabelText('Formula')).toHaveDisplayValue('Ash 8');
      expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Root touch-up');
    });

    it('asks before closing', async () => {
      await copyPreviousChart();

      await tap('Close');

      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
  });

  it('deletes a chart after confirmation', async () => {
    const { database } = await renderChart(STORED_CHART_URL, STORED_CHART);

    await tap('Delete');
    await answerDialog('Delete');

    expect(await findLatestChart(database, 'hana')).toBeNull();
  });

  it('keeps the form open when the disk is full', async () => {
    const { database } = await renderChart(NEW_CHART_URL);
    await failWrites(database, 'charts');

    await enterText('Notes', 'Desk work');
    await tap('Save');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Desk work');
  });

  it('shows the not-found screen for an unknown chart', async () => {
    await renderChart('/chart?id=unknown');

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});

describe("a reservation's latest chart", () => {
  function renderReservation() {
    return renderApp({
      url: '/reservation?id=visit',
      arrange: async ({ database }) => {
        await addCustomer(database, { id: 'hana' });
        await addChart(database, STORED_CHART);
        await addReservation(database, { id: 'visit', customerId: 'hana', date: '2027-01-13' });
      },
    });
  }

  it('opens for editing', async () => {
    await renderReservation();

    await tap('Root touch-up');

    expect(screen.getByLabelText('Formula')).toHaveDisplayValue('Ash 8');
  });

  it("is replaced by a new chart with the reservation's date", async () => {
    await renderReservation();

    await tap('New chart');
    await enterText('Notes', 'Trim');
    await tap('Save');

    expect(screen.getByRole('button', { name: 'Trim' })).toHaveTextContent(/Jan 13, 2027/);
  });
});
