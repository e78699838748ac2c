import { useState } from 'react';
import type { UndoResult } from '@booth/core/imports/wire';
import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { CheckStep } from '@/features/import/CheckStep';
import { FileZone } from '@/features/import/FileZone';
import { ImportFooter } from '@/features/import/ImportFooter';
import { Imported, Undone } from '@/features/import/ImportOutcome';
import { ImportProgress } from '@/features/import/ImportProgress';
import { PastImports } from '@/features/import/PastImports';
import { StepCard } from '@/features/import/StepCard';
import { TargetStep, type ImportTarget } from '@/features/import/TargetStep';
import { useImport } from '@/features/import/useImport';
import { useUndoImport } from '@/features/import/useUndoImport';
import { itemsAndSales } from '@/features/import/wording';
import { useBoothScope, useSelectBooth } from '@/hooks/useBoothScope';
import { useOpenTab } from '@/hooks/useOpenTab';
import type { PickedDocument } from '@/lib/device/pickDocument';

export default function ImportScreen({ route, navigation }: ScreenProps<'Import'>) {
  const { open, selected } = useBoothScope();
  const selectBooth = useSelectBooth();
  const openTab = useOpenTab();
  const booths = open.filter((booth) => !booth.mallId);
  const [target, setTarget] = useState<ImportTarget>({
    kind: route.params?.kind ?? 'items',
    boothId: selected?.id ?? null,
  });
  const booth = booths.length === 1 ? booths[0] : booths.find(({ id }) => id === target.boothId);

  const { attempt, preview, commit, clear } = useImport();
  const [undone, setUndone] = useState<UndoResult | null>(null);
  const { undo, undoingId } = useUndoImport((result) => {
    clear();
    setUndone(result);
  });

  function read(file: PickedDocument, { kind, boothId }: ImportTarget) {
    setUndone(null);
    if (boothId) void preview({ file, kind, boothId, mapping: {}, answers: {} });
  }

  function retarget(chosen: ImportTarget) {
    setTarget(chosen);
    if (attempt) read(attempt.request.file, chosen);
  }

  function showImported() {
    if (booth && selected && selected.id !== booth.id) void selectBooth(booth.id);
    openTab({ screen: target.kind === 'items' ? 'Items' : 'Sales' });
  }

  // Each view has its own key, so that it opens at its top.
  const header = { title: 'Import', subtitle: booth && `Into ${booth.name}` };
  if (booths.length === 0) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="storefront-outline"
          title="Imports go into an independent booth"
          hint="Add one in Account, then come back with your file."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (attempt?.result) {
    return (
      <Screen
        key="imported"
        {...header}
        footer={<Button label={`See my ${target.kind}`} onPress={showImported} />}
      >
        <Imported result={attempt.result} isUndoing={undoingId !== null} onUndo={undo} onAnother={clear} />
      </Screen>
    );
  }
  if (attempt?.preview && (attempt.stage === 'saving' || attempt.stage === 'fetching')) {
    return (
      <Screen key="saving" {...header}>
        <ImportProgress isSaved={attempt.stage === 'fetching'} what={itemsAndSales(attempt.preview.totals)} />
      </Screen>
    );
  }

  const footer = attempt && (
    <ImportFooter
      attempt={attempt}
      onCommit={commit}
      onPreview={() => preview(attempt.request, attempt.preview)}
    />
  );
  return (
    <Screen key={`steps-${undone?.version}`} {...header} footer={footer}>
      {undone && <Undone result={undone} />}
      <TargetStep
        target={{ ...target, boothId: booth?.id ?? null }}
        booths={booths}
        showsHelp={!attempt}
        onChange={retarget}
      />
      <StepCard step={2} title="Choose the file">
        {booth ? (
          <FileZone
            fileName={attempt?.request.file.name}
            onPick={(file) => read(file, { ...target, boothId: booth.id })}
          />
        ) : (
          <Text color="secondary">First choose a booth above.</Text>
        )}
      </StepCard>
      {attempt ? (
        <CheckStep attempt={attempt} onChange={(request) => preview(request, attempt.preview)} />
      ) : (
        <>
          <StepCard step={3} title="Check and import">
            <Text color="secondary">
              You see what will be saved before anything is, and you can undo it afterwards.
            </Text>
          </StepCard>
          <PastImports undoingId={undoingId} onUndo={undo} />
        </>
      )}
    </Screen>
  );
}
