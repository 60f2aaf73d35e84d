import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SearchField } from '@/components/common/SearchField';
import { Sheet } from '@/components/common/Sheet';
import {
  newCustomerSchema,
  type CustomerSelection,
  type NewCustomer,
} from '@/domain/customerSelection';
import { useListCustomersByNameQuery } from '@/store/api/customerNameApi';

import { CustomerPickerGroup, CustomerPickerResults } from './CustomerPickerResults';
import { NewCustomerForm } from './NewCustomerForm';

interface CustomerPickerSheetProps {
  title?: string;
  /** The current selection. A new customer reopens in their form. */
  value?: CustomerSelection | null;
  /** Offers to register the typed name. Defaults to true. */
  canCreate?: boolean;
  excludedId?: string;
  onSelect: (selection: CustomerSelection) => void;
  onClose: () => void;
  /**
   * Further rows. They move below the results during a search, where the keyboard leaves little
   * room. A function receives the typed text.
   */
  children?: ReactNode | ((searchText: string) => ReactNode);
}

/** Chooses an existing customer or describes a new one; it closes on selection. */
export function CustomerPickerSheet({
  title,
  value,
  canCreate = true,
  excludedId,
  onSelect,
  onClose,
  children,
}: CustomerPickerSheetProps) {
  const { t } = useTranslation();
  const [inputText, setInputText] = useState('');
  const [draft, setDraft] = useState<NewCustomer | null>(value?.type === 'new' ? value : null);
  const [isDraftEdited, setIsDraftEdited] = useState(false);
  const searchText = inputText.trim();
  const nameQuery = useListCustomersByNameQuery(searchText);
  const nameMatches = (nameQuery.data ?? []).filter(({ id }) => id !== excludedId);
  const typedCustomer = { name: searchText, nameReading: null, phone: null };
  const canAddTypedName = canCreate && searchText !== '';
  const extraRows = typeof children === 'function' ? children(searchText) : children;

  function selectExisting(id: string) {
    onClose();
    onSelect({ type: 'existing', id });
  }

  function selectNew(customer: NewCustomer) {
    onClose();
    onSelect({ type: 'new', ...customer });
  }

  function addTypedName() {
    if (newCustomerSchema.shape.name.safeParse(searchText).success) selectNew(typedCustomer);
    else setDraft(typedCustomer);
  }

  function selectOnlyNameMatch() {
    const [match, ...otherMatches] = nameMatches;
    if (match && otherMatches.length === 0 && !nameQuery.isFetching) selectExisting(match.id);
  }

  if (draft) {
    return (
      <Sheet
        title={t('reservation.customer.new')}
        onClose={onClose}
        isDirty={draft !== value || isDraftEdited}
        isFullHeight
      >
        <NewCustomerForm
          initialValues={draft}
          onEdit={() => setIsDraftEdited(true)}
          onSubmit={selectNew}
          onBack={() => setDraft(null)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={title ?? t('reservation.customer.choose')} onClose={onClose} isFullHeight>
      <SearchField
        label={t(canCreate ? 'reservation.picker.search' : 'reservation.picker.searchExisting')}
        text={inputText}
        onChangeText={setInputText}
        onSubmit={selectOnlyNameMatch}
      />
      <CustomerPickerGroup
        title={t('reservation.picker.sameName')}
        customers={nameMatches}
        onSelect={selectExisting}
      />
      {canAddTypedName && (
        <ListRow
          leading={<IconTile icon="account-plus" tone="accent" size={40} />}
          title={t('reservation.picker.add', { name: searchText })}
          subtitle={t(
            nameMatches.length > 0
              ? 'reservation.picker.addNamesakeHint'
              : 'reservation.picker.addHint',
          )}
          hasChevron={false}
          onPress={addTypedName}
        />
      )}
      {searchText === '' && extraRows}
      <CustomerPickerResults
        searchText={searchText}
        excludedIds={[excludedId ?? [], nameMatches.map(({ id }) => id)].flat()}
        canCreate={canCreate}
        onSelect={selectExisting}
      />
      {canAddTypedName && (
        <ListRow
          leading={<IconTile icon="card-account-phone-outline" tone="info" size={40} />}
          title={t('reservation.picker.addDetails')}
          subtitle={t('reservation.picker.addHint')}
          onPress={() => setDraft(typedCustomer)}
        />
      )}
      {searchText !== '' && extraRows}
    </Sheet>
  );
}
