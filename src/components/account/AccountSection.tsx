import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { useAction } from '@/hooks/useAction';
import { useDialog } from '@/hooks/useDialog';
import { useShowRequestError } from '@/hooks/useShowRequestError';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useDeleteAccountMutation, useSignOutMutation } from '@/store/api/accountApi';

export function AccountSection({ email, isDisabled }: { email: string; isDisabled: boolean }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialog();
  const { showSuccess } = useSnackbar();
  const showRequestError = useShowRequestError();
  const [signOut] = useSignOutMutation();
  const [deleteAccount, deletion] = useDeleteAccountMutation();
  const areActionsDisabled = isDisabled || deletion.isLoading;

  const signOutAction = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOutDialog.title'),
      message: t('account.signOutDialog.message'),
      confirmLabel: t('account.signOut'),
    });
    if (!isConfirmed) return;
    await signOut().unwrap();
    showSuccess(t('account.signedOut'));
  });

  const deleteAction = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('account.deleteDialog.title'),
      message: t('account.deleteDialog.message', { email }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount()
      .unwrap()
      .then(() => showSuccess(t('account.deleted')), showRequestError);
  });

  return (
    <Section title={t('account.title')}>
      <ListCard>
        <ListRow
          title={email}
          trailing={
            <Button
              variant="text"
              label={t('account.signOut')}
              isDisabled={areActionsDisabled}
              onPress={signOutAction.run}
              className="-my-2 -mr-3"
            />
          }
        />
        <Pressable
          role="button"
          disabled={areActionsDisabled}
          onPress={() => deleteAction.run()}
          className={`min-h-14 justify-center active:opacity-60 ${areActionsDisabled ? 'opacity-40' : ''}`}
        >
          <Text color="danger">{t('account.delete')}</Text>
        </Pressable>
      </ListCard>
    </Section>
  );
}
