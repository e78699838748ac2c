import { useState } from 'react';
import { Card } from '@/components/Card';
import { Loading } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { useConfirm } from '@/hooks/useConfirm';
import { useAppDispatch } from '@/hooks/useStore';
import { deleteAccount } from '@/lib/store/session';
import { useSignOut } from './useSignOut';

export function LeavingRows() {
  const signOut = useSignOut();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const [deleting, setDeleting] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function askToDelete() {
    const agreed = await confirm({
      title: 'Delete your account?',
      message:
        'Your own booths, items, sales and photos are erased for good. A mall keeps its records. Export your books first if you want a copy.',
      confirmLabel: 'Delete everything',
      cancelLabel: 'Keep my account',
      icon: 'trash-outline',
      tone: 'red',
    });
    if (!agreed) return;
    setDeleting(true);
    const failure = await dispatch(deleteAccount());
    setProblem(failure?.message);
    setDeleting(false);
  }

  if (deleting) return <Loading label="Deleting your account" />;
  return (
    <Card>
      <Row title="Sign out" icon="log-out-outline" tone="slate" onPress={signOut} />
      {problem && <Notice tone="red" title="Your account was not deleted" message={problem} />}
      <Row title="Delete account" icon="trash-outline" tone="red" onPress={askToDelete} />
    </Card>
  );
}
