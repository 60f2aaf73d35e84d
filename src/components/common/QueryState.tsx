import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/domain/errors';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export interface QueryResult<Data> {
  data?: Data;
  error?: unknown;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's error with a retry, its skeleton, or its data. */
export function QueryState<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: QueryStateProps<Data>) {
  const { t } = useTranslation();

  if (query.error) {
    const errorCode = getErrorCode(query.error);
    return (
      <EmptyState
        icon={errorCode === 'offline' ? 'wifi-off' : 'exclamation-thick'}
        title={t('errors.loadTitle')}
        message={t(`errors.${errorCode}`)}
      >
        <Button
          variant="secondary"
          label={t('common.retry')}
          onPress={() => void query.refetch()}
        />
      </EmptyState>
    );
  }
  return query.data === undefined ? skeleton : children(query.data);
}
