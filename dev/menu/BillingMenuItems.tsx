import { reloadAppAsync } from 'expo';

import { DevMenuItem } from './DevMenuItem';
import { FAKE_BILLING_STATES, type FakeBilling, type FakeBillingState } from '../fakes/FakeBilling';

export function BillingMenuItems({ billing }: { billing: FakeBilling }) {
  return Object.entries(FAKE_BILLING_STATES).map(([state, description]) => (
    <DevMenuItem
      key={state}
      label={`Billing: ${description}`}
      onPress={async () => {
        await billing.setState(state as FakeBillingState);
        await reloadAppAsync();
      }}
    />
  ));
}
