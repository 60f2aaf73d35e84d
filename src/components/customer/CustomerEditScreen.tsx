import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { FormLoader } from '@/components/layout/FormLoader';
import { FormScreen } from '@/components/layout/FormScreen';
import { createCustomerInput } from '@/domain/customer';
import { createCustomerFormSchema, toCustomerFormValues } from '@/domain/customerForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecordId } from '@/hooks/useRecordId';
import { textParam, useRouteParams } from '@/hooks/useRouteParams';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useSubmit } from '@/hooks/useSubmit';
import { routes } from '@/navigation/routes';
import {
  useGetCustomerEditorDataQuery,
  useSaveCustomerMutation,
  type CustomerEditorData,
} from '@/store/api/customerApi';

import { CustomerFields } from './CustomerFields';
import { useCustomerDeletion } from './useCustomerDeletion';

interface CustomerEditorProps extends CustomerEditorData {
  title: string;
  /** Prefills the name of a new customer. */
  initialName: string;
}

function CustomerEditor({ title, customer, customItems, initialName }: CustomerEditorProps) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [saveCustomer] = useSaveCustomerMutation();
  const id = useRecordId(customer?.id);
  const initialInput = customer ?? createCustomerInput({ id, name: initialName });
  const form = useForm({
    resolver: zodResolver(createCustomerFormSchema(initialInput, customItems)),
    defaultValues: toCustomerFormValues(initialInput, customItems),
  });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  const saveAction = useSubmit(form, async (input) => {
    await saveCustomer(input).unwrap();
    showSuccess(t('common.saved'));
    if (customer) leaveScreen();
    else leaveScreen(() => router.replace(routes.customer(id)));
  });

  // The screens below this one show the deleted customer, so they are dismissed too.
  const deleteAction = useCustomerDeletion(() =>
    leaveScreen(() => router.dismissTo(routes.customers)),
  );

  return (
    <FormScreen
      title={title}
      onDelete={customer ? () => deleteAction.run(customer) : undefined}
      footer={
        <Button
          label={t('common.save')}
          onPress={saveAction.run}
          isLoading={saveAction.isRunning}
          className="flex-1"
        />
      }
    >
      <CustomerFields control={form.control} customItems={customItems} />
    </FormScreen>
  );
}

export function CustomerEditScreen() {
  const { t } = useTranslation();
  const { id, name = '' } = useRouteParams({ id: textParam, name: textParam });
  const editorQuery = useGetCustomerEditorDataQuery(id);
  const title = t(id ? 'customer.editTitle' : 'customer.newTitle');
  return (
    <FormLoader title={title} query={editorQuery}>
      {(data) => <CustomerEditor {...data} title={title} initialName={name} />}
    </FormLoader>
  );
}
