// Owners keep snapshots of every released version. Never edit a fixture to make these tests pass.
import { createBackend } from '@/adapters/backend';
import { findChart } from '@/db/chartRepository';
import { findCustomer } from '@/db/customerRepository';
import { findReservation } from '@/db/reservationRepository';
import { findSale } from '@/db/saleRepository';
import { InMemoryServer } from '@dev/fakes/inMemoryServer';
import snapshotOfSchema1 from '@tests/fixtures/snapshot-schema-1.json';
import {
  createPhone,
  OWNER_EMAIL,
  queryRows,
  readPhoneData,
  restorePhone,
} from '@tests/support/backup';

import { searchCustomers } from '../customerSearch';

/** Uploads `fixture` as its release did, and returns a new phone that has restored it. */
async function restoreFixture({ schemaVersion, payload, chunks, photos }) {
  const server = new InMemoryServer();
  const phone = await createPhone(server);
  const backend = createBackend(phone.adapters, server.auth.createSession(OWNER_EMAIL));
  for (const [hash, json] of Object.entries(chunks)) {
    await backend.uploadBlob(hash, Buffer.from(json));
  }
  for (const [hash, base64] of Object.entries(photos)) {
    await backend.uploadBlob(hash, Buffer.from(base64, 'base64'));
  }
  const { id } = await backend.createSnapshot({ schemaVersion, payload });
  await restorePhone(server, phone, { id, schemaVersion });
  return phone;
}

describe('a snapshot of schemaVersion 1', () => {
  const { payload, chunks, photos } = snapshotOfSchema1;
  let phone;

  beforeEach(async () => {
    phone = await restoreFixture(snapshotOfSchema1);
  });

  it.each(payload.tables)(
    'restores every value of $name',
    async ({ name, columns, chunkHashes }) => {
      const expectedRows = chunkHashes.flatMap((hash) => JSON.parse(chunks[hash]));

      const rows = await queryRows(
        phone,
        `SELECT rowid, ${columns.join()} FROM ${name} ORDER BY 1`,
      );

      expect(rows).toEqual(expectedRows);
    },
  );

  it('restores the bytes of every photo', async () => {
    const restoredPhotos = Object.entries((await readPhoneData(phone)).photos).map(
      ([hash, bytes]) => [hash, Buffer.from(bytes).toString('base64')],
    );

    expect(Object.fromEntries(restoredPhotos)).toEqual(photos);
  });

  it('restores the preferences', async () => {
    expect((await readPhoneData(phone)).preferences).toMatchObject(payload.preferences);
  });

  it('yields a customer with a custom value of each type', async () => {
    expect(await findCustomer(phone.database, 'customer-1')).toMatchObject({
      name: '𠮷田 花',
      tagIds: ['tag-1'],
      custom: {
        'item-text': 'くせ毛',
        'item-number': 158.5,
        'item-date': '2025-03-01',
        'item-yesno': true,
        'item-choice': '友人',
      },
    });
  });

  it('yields a chart with its template fields', async () => {
    expect(await findChart(phone.database, 'chart-1')).toMatchObject({
      template: 'beauty',
      fields: { formula: '8N + 6%' },
    });
  });

  it('yields a reservation with its products', async () => {
    expect(await findReservation(phone.database, 'reservation-1')).toMatchObject({
      start: 600,
      end: 660,
      itemIds: ['product-1', 'product-2'],
    });
  });

  it('yields a sale with its lines', async () => {
    expect(await findSale(phone.database, 'sale-1')).toMatchObject({
      total: 5100,
      lines: [{ nameSnapshot: 'カット' }, { nameSnapshot: '指名料', qty: 2 }],
    });
  });

  it('yields a customer that search finds', async () => {
    const filter = { terms: ['くせ毛'], tagIds: [], sort: 'reading' };

    expect((await searchCustomers(phone.database, filter)).items).toMatchObject([
      { id: 'customer-1' },
    ]);
  });
});
