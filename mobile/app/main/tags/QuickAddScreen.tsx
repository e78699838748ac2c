import type { ScreenProps } from '@/app/navigation/routes';
import type { ChangeRun, Run } from '@/features/quick-add/run';
import { RunInProgress } from '@/features/quick-add/RunInProgress';
import { RunStart } from '@/features/quick-add/RunStart';
import { useKept } from '@/hooks/useKept';

export default function QuickAddScreen({ navigation }: ScreenProps<'QuickAdd'>) {
  const [run, keepRun] = useKept<Run>('draft/quickAdd/run');

  const change: ChangeRun = (changes) =>
    keepRun(
      (latest) => latest && { ...latest, ...(typeof changes === 'function' ? changes(latest) : changes) },
    );

  function close() {
    navigation.goBack();
    void keepRun(undefined);
  }

  return run ? (
    <RunInProgress run={run} change={change} onFinished={close} />
  ) : (
    <RunStart onStart={keepRun} />
  );
}
