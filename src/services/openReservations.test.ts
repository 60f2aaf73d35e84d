import { findReservation } from '@/db/reservationRepository';
import { createTestContext } from '@tests/support/createTestContext';
import { addReservation } from '@tests/support/records';

import { setUnsoldStatus } from './openReservations';

describe('setUnsoldStatus', () => {
  it('leaves a completed reservation unchanged', async () => {
    const context = await createTestContext();
    const { id } = await addReservation(context.database, { status: 'completed' });

    await setUnsoldStatus(context, { id, status: 'booked' });

    expect(await findReservation(context.database, id)).toMatchObject({ status: 'completed' });
  });

  it('rejects a reservation that no longer exists', async () => {
    const context = await createTestContext();

    await expect(
      setUnsoldStatus(context, { id: 'missing', status: 'noshow' }),
    ).rejects.toMatchObject({ code: 'notFound' });
  });
});
