import type { ReactNode } from 'react';
import { Loading } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import type { MallView } from './useMallView';

export function Fetched<Data>({
  view,
  children,
}: {
  view: MallView<Data>;
  children: (data: Data) => ReactNode;
}) {
  return (
    <>
      {view.problem && (
        <Notice tone="red" message={view.problem} action={{ label: 'Try again', onPress: view.reload }} />
      )}
      {view.data ? children(view.data) : !view.problem && <Loading label="Asking the mall" />}
    </>
  );
}
