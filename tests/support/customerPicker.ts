import { enterText, tap } from './actions';

export function searchCustomerPicker(text) {
  return enterText('Search or type a new name', text);
}

/** Types `name` in the open customer picker and takes it as a new customer. */
export async function pickNewCustomer(name) {
  await searchCustomerPicker(name);
  await tap(`Add “${name}”`);
}
