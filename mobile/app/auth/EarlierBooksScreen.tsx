import { useState } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { WelcomeFrame } from '@/features/auth/WelcomeFrame';
import { useConfirm } from '@/hooks/useConfirm';
import { useAppDispatch } from '@/hooks/useStore';
import { settleEarlierBooks } from '@/lib/store/session';

/** The server was restored from a backup older than this account, and only this phone still has its books. */
export default function EarlierBooksScreen() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function settle(choice: 'upload' | 'erase') {
    setBusy(true);
    const failure = await dispatch(settleEarlierBooks(choice));
    setProblem(failure?.message);
    setBusy(false);
  }

  async function erase() {
    const agreed = await confirm({
      title: 'Erase these books?',
      message: 'This device has the only copy. This cannot be undone.',
      confirmLabel: 'Erase',
      tone: 'red',
    });
    if (agreed) await settle('erase');
  }

  return (
    <WelcomeFrame
      title="Your books are on this device"
      hint="The server no longer has the booths, items and sales that you kept under this email. You can put them back."
    >
      {problem && <Notice tone="red" message={problem} />}
      <Button
        label="Upload my books"
        icon="cloud-upload-outline"
        busy={busy}
        onPress={() => settle('upload')}
      />
      <Button label="Erase them and start again" variant="plainDanger" disabled={busy} onPress={erase} />
    </WelcomeFrame>
  );
}
