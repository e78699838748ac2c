import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { EmptyState } from '@/components/EmptyState';
import type { InputHandle } from '@/components/InputBox';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { useItemsById } from '@/features/items/useItemsById';
import { usePhotoTaking } from '@/features/items/usePhotoTaking';
import { countOf } from '@booth/core/countOf';
import { useRow } from '@/hooks/useBooks';
import { useConfirm } from '@/hooks/useConfirm';
import { haptics } from '@/lib/device/haptics';
import { FindsSoFar } from './FindsSoFar';
import { LotCard } from './LotCard';
import { NextFindCard } from './NextFindCard';
import type { ChangeRun, Run } from './run';
import { RunSummary } from './RunSummary';
import { useLot } from './useLot';
import { useNextFind } from './useNextFind';
import { useRunPrices } from './useRunPrices';

interface RunInProgressProps {
  run: Run;
  change: ChangeRun;
  onFinished: () => void;
}

export function RunInProgress({ run, change, onFinished }: RunInProgressProps) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const scrollRef = useRef<ScrollView>(null);
  const titleRef = useRef<InputHandle>(null);
  const boothName = useRow('booths', run.boothId)?.name ?? 'No booth';
  const nextFind = useNextFind(run, change);
  const camera = usePhotoTaking((photoUrl) => {
    void nextFind.change({ photoUrl });
    titleRef.current?.focus();
  });
  const kept = useItemsById(run.itemIds).filter(({ status }) => status !== 'removed');
  const prices = useRunPrices(kept, run.typedPrices, change);
  const { finds } = prices;
  const lot = useLot(run.lot, finds, change);

  async function addFind() {
    // A photo still on its way would land on the find after this one.
    if (camera.isBusy) return;
    scrollRef.current?.scrollTo({ y: 0 });
    titleRef.current?.focus();
    if (await nextFind.add()) haptics.success();
  }

  async function savePrices() {
    const areSaved = await prices.saveTyped();
    if (!areSaved) showToast({ tone: 'red', message: 'Fix the price marked in red first.' });
    return areSaved;
  }

  async function printTags() {
    if (await savePrices()) navigation.navigate('PrintTags', { itemIds: finds.map(({ id }) => id) });
  }

  async function finish() {
    const question = {
      title: 'Your last find is not added yet',
      message: 'Go back and tap Next find to keep it.',
      confirmLabel: 'Leave it out',
      cancelLabel: 'Go back',
    };
    if ((nextFind.isBegun && !(await confirm(question))) || !(await savePrices())) return;
    const lotProblem = await lot.saveShares();
    if (lotProblem) return showToast({ tone: 'red', message: lotProblem });
    nextFind.discard();
    onFinished();
    if (finds.length > 0) showToast({ message: `Added ${countOf(finds.length, 'find')}.` });
  }

  const footer = (
    <Columns minWidth={120}>
      <Button label="Finish" variant="outline" disabled={camera.isBusy} onPress={finish} />
      <Button label="Next find" icon="add" busy={camera.isBusy} onPress={addFind} />
    </Columns>
  );

  return (
    <Screen
      title="Quick add"
      subtitle={`${countOf(finds.length, 'find')} for ${boothName}`}
      scrollRef={scrollRef}
      footer={footer}
    >
      <NextFindCard find={nextFind} camera={camera} titleRef={titleRef} onNext={addFind} />
      <RunSummary run={run} boothName={boothName} change={change} />
      <LotCard form={lot} />
      {finds.length > 0 ? (
        <FindsSoFar prices={prices} onPrintTags={printTags} />
      ) : (
        <EmptyState
          icon="flash-outline"
          title="Photo, a few words, next"
          hint="Finds go in as Off booth. They are listed here, to price now or at home."
        />
      )}
    </Screen>
  );
}
