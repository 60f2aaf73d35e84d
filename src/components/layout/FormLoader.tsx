import { useState, type ReactNode } from 'react';

import { QueryState, type QueryResult } from '@/components/common/QueryState';

import { StackHeader } from './Header';
import { NotFoundScreen } from './NotFoundScreen';
import { Screen, ScreenScrollView } from './Screen';

interface FormLoaderProps<Data> {
  title: string;
  /** Null data means that the record does not exist. */
  query: QueryResult<Data | null> & { isFetching: boolean };
  children: (data: Data) => ReactNode;
}

/**
 * Renders a form with the first up-to-date result of `query`. Later results and errors are ignored,
 * so that a refetch never unmounts the form and discards what was typed.
 */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>) {
  const [data, setData] = useState<Data | null>();
  if (data === undefined && query.data !== undefined && !query.isFetching) setData(query.data);

  if (data === null) return <NotFoundScreen />;
  if (data !== undefined) return children(data);
  return (
    <Screen>
      <StackHeader title={title} leadingAction="close" />
      <ScreenScrollView>
        <QueryState query={{ error: query.error, refetch: query.refetch }}>{() => null}</QueryState>
      </ScreenScrollView>
    </Screen>
  );
}
