import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { CustomerPickerSheet } from '@/components/customer/CustomerPickerSheet';
import { FormLoader } from '@/components/layout/FormLoader';
import { StackHeader } from '@/components/layout/Header';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { textParam, useRouteParams } from '@/hooks/useRouteParams';
import { useGetMergeComparisonQuery } from '@/store/api/mergeApi';

import { MergeEditor } from './MergeEditor';

interface PairLoaderProps {
  firstId: string;
  secondId: string;
  onChangeCustomer?: () => void;
}

function PairLoader({ firstId, secondId, onChangeCustomer }: PairLoaderProps) {
  const { t } = useTranslation();
  const comparisonQuery = useGetMergeComparisonQuery({ firstId, secondId });
  return (
    <FormLoader title={t('merge.title')} query={comparisonQuery}>
      {(comparison) => <MergeEditor comparison={comparison} onChangeCustomer={onChangeCustomer} />}
    </FormLoader>
  );
}

function PairChooser({ firstId }: { firstId: string }) {
  const { t } = useTranslation();
  const [secondId, setSecondId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(true);

  function openPicker() {
    setIsPickerOpen(true);
  }

  return (
    <>
      {secondId ? (
        <PairLoader
          key={secondId}
          firstId={firstId}
          secondId={secondId}
          onChangeCustomer={openPicker}
        />
      ) : (
        <Screen>
          <StackHeader title={t('merge.title')} leadingAction="close" />
          <ScreenScrollView>
            <EmptyState
              icon="call-merge"
              title={t('merge.choose.title')}
              message={t('merge.choose.message')}
            >
              <Button label={t('merge.choose.action')} onPress={openPicker} />
            </EmptyState>
          </ScreenScrollView>
        </Screen>
      )}
      {isPickerOpen && (
        <CustomerPickerSheet
          title={t('merge.choose.action')}
          canCreate={false}
          excludedId={firstId}
          onSelect={(selection) => selection.type === 'existing' && setSecondId(selection.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function MergeScreen() {
  const { id, otherId } = useRouteParams({ id: textParam, otherId: textParam });
  if (!id) return <NotFoundScreen />;
  if (!otherId || otherId === id) return <PairChooser firstId={id} />;
  return <PairLoader firstId={id} secondId={otherId} />;
}
