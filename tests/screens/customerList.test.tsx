import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, tap, waitUntilIdle } from '@tests/support/actions';
import { suspendApp } from '@tests/support/appState';
import { addNumberedCustomers, addTaggedCustomers } from '@tests/support/customers';
import { addChart, addCustomer } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';
import { createTemporarySqlDriver } from '@tests/support/temporarySqlDriver';

function renderList(arrange, adapters) {
  return renderApp({ url: '/customers', arrange, adapters });
}

/** Awaits `onQuery(statement, parameters)` before each statement. */
function createObservedSqlDriver(onQuery) {
  const driver = createTemporarySqlDriver();
  async function open(name) {
    const connection = await driver.open(name);
    async function query(statement, parameters) {
      await onQuery(statement, parameters);
      return connection.query(statement, parameters);
    }
    return { ...connection, query };
  }
  return { ...driver, open };
}

describe('Customers list', () => {
  it('offers Add and import on a fresh install', async () => {
    await renderList();

    expect(screen.getByText('No customers yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import from a file' })).toBeOnTheScreen();
  });

  it('counts all customers, beyond the loaded page', async () => {
    await renderList(({ database }) => addNumberedCustomers(database, 75));

    expect(screen.getByText('75')).toBeOnTheScreen();
  });

  it('keeps the chosen sort after a restart', async () => {
    const { restartApp } = await renderList(async ({ database }) => {
      await addCustomer(database, { name: 'Abe Ken' });
      await addCustomer(database, { name: 'Sato Hana', importedLastVisitDate: '2026-12-18' });
    });
    await tap('Sort by, Name');
    await tap('Last visit', 'radio');

    await restartApp();

    const names = screen.getAllByText(/Abe Ken|Sato Hana/).map(({ props }) => props.children);
    expect(names).toEqual(['Sato Hana', 'Abe Ken']);
  });
});

describe('Customer search', () => {
  it('shows a chart match with its text and date', async () => {
    await renderList(({ database }) =>
      addChart(database, { date: '2027-01-05', body: 'Ash beige' }),
    );

    await enterText('Search customers', 'ASH');

    expect(screen.getByRole('button', { name: 'Sato Hana' })).toHaveTextContent(
      /Chart · Jan 5.*Ash beige/,
    );
  });

  it('offers to add a name that matches nobody', async () => {
    await renderList(({ database }) => addCustomer(database));
    await enterText('Search customers', 'Ito Yui');

    await tap('Add as a new customer');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ito Yui');
  });

  it('shows an error with a retry when the search fails', async () => {
    const onQuery = jest.fn();
    await renderList(({ database }) => addCustomer(database), {
      sqlDriver: createObservedSqlDriver(onQuery),
    });
    onQuery.mockRejectedValueOnce(new Error('disk I/O error'));
    await enterText('Search customers', 'sato');

    await tap('Try again');

    expect(screen.getByText('Sato Hana')).toBeOnTheScreen();
  });

  describe('while a chart search is slow', () => {
    const STATEMENT_DURATION_MS = 2000;
    let slowStatementCount;

    async function delayChartSearch(statement, parameters) {
      if (!statement.includes('instr(content') || !parameters.includes('perm')) return;
      slowStatementCount += 1;
      await new Promise((resolve) => setTimeout(resolve, STATEMENT_DURATION_MS));
    }

    async function startSlowSearch(text = 'perm') {
      slowStatementCount = 0;
      await renderList(
        async ({ database }) => {
          await addNumberedCustomers(database, 120);
          await addCustomer(database, { name: 'Abe Ken', memo: 'Perm' });
          await addCustomer(database, { name: 'Ito Yui' });
          await addChart(database, { body: 'Perm' });
        },
        { sqlDriver: createObservedSqlDriver(delayChartSearch) },
      );
      await enterText('Search customers', text);
    }

    async function finishStatements() {
      await advanceTime(5 * STATEMENT_DURATION_MS);
      await waitUntilIdle();
    }

    it('shows the profile matches already', async () => {
      await startSlowSearch();

      expect(screen.getByRole('button', { name: 'Abe Ken' })).toHaveTextContent(/Memo.*Perm/);
      expect(screen.getByText('Searching charts…')).toBeOnTheScreen();
    });

    it('keeps the rows until a search without profile matches has its own', async () => {
      await startSlowSearch('perm hana');

      expect(screen.getByText('Abe Ken')).toBeOnTheScreen();
      await finishStatements();

      expect(screen.getByText('Sato Hana')).toBeOnTheScreen();
      expect(screen.queryByText('Abe Ken')).not.toBeOnTheScreen();
    });

    it('never replaces the results of a newer search', async () => {
      await startSlowSearch();

      await enterText('Search customers', 'ito');
      await finishStatements();

      expect(screen.getByText('Ito Yui')).toBeOnTheScreen();
      expect(screen.queryByText(/Abe Ken|Sato Hana/)).not.toBeOnTheScreen();
    });

    it('runs no further statement once the text changes', async () => {
      await startSlowSearch();

      await enterText('Search customers', 'ito');
      await finishStatements();

      expect(slowStatementCount).toBe(1);
    });
  });
});

describe('Tag filter', () => {
  it('lets a free user switch to another tag after clearing the first', async () => {
    await renderList(({ database }) => addTaggedCustomers(database));
    await tap('A', 'checkbox');

    await tap('All', 'checkbox');
    await tap('B', 'checkbox');

    expect(screen.getByText('Only B')).toBeOnTheScreen();
    expect(screen.queryByText('Only A')).not.toBeOnTheScreen();
  });

  it('resets to the first tag when the subscription lapses', async () => {
    const { adapters } = await renderList(async ({ database, adapters }) => {
      await adapters.billing.setState('subscribed');
      await addTaggedCustomers(database);
    });
    await tap('B', 'checkbox');
    await tap('A', 'checkbox');

    await adapters.billing.setState('lapsed');
    await suspendApp();

    expect(screen.getByRole('checkbox', { name: 'A' })).not.toBeChecked();
    expect(screen.getByText('Only B')).toBeOnTheScreen();
    expect(screen.queryByText('Only A')).not.toBeOnTheScreen();
  });
});
