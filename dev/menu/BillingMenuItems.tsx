import { reloadAppAsync } from 'expo';

import { DevMenuItem } from './DevMenuItem';
import type { FakeBilling, FakeBillingState } from '../fakes/FakeBilling';

const STATES: FakeBillingState[] = ['free', 'subscribed'];

export function BillingMenuItems({ billing }: { billing: FakeBilling }) {
  return STATES.map((state) => (
    <DevMenuItem
      key={state}
      label={`Billing: ${state}`}
      onPress={async () => {
        await billing.setState(state);
        await reloadAppAsync();
      }}
    />
  ));
}
