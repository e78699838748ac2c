import { itemCount } from '@booth/core/inventory/words';
import { pagesNeeded } from '@booth/core/tags/placement';
import { planTags, tagLimits, tooManyTags } from '@booth/core/tags/plan';
import { labelsPerPage, TAG_STOCKS } from '@booth/core/tags/stocks';
import { useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { ItemsNotice } from '@/features/items/ItemsNotice';
import { useItemsById } from '@/features/items/useItemsById';
import { AlignmentSection } from '@/features/tags/AlignmentSection';
import { describeRun } from '@/features/tags/describeRun';
import { LabelsSection } from '@/features/tags/LabelsSection';
import { StartingLabelPicker } from '@/features/tags/StartingLabelPicker';
import { TagsReady } from '@/features/tags/TagsReady';
import { usePrinterSetup } from '@/features/tags/usePrinterSetup';
import { useTagsRequest } from '@/features/tags/useTagsRequest';

export default function PrintTagsScreen({ route, navigation }: ScreenProps<'PrintTags'>) {
  const items = useItemsById(route.params.itemIds);
  const setup = usePrinterSetup();
  const [onePerUnit, setOnePerUnit] = useState(true);
  const { firstLabel } = setup;
  const stock = TAG_STOCKS[setup.stock];
  const { tagged, tagCount, unpriced, outOfStock } = planTags(items, onePerUnit);
  const isTooMany = tagCount > tagLimits.tagsAtOnce;

  const tags = useTagsRequest(
    setup,
    tagged.map(({ item }) => item.id),
    onePerUnit,
  );

  if (tags.pdf) return <TagsReady {...tags.pdf} onClose={tags.putAway} onDone={navigation.goBack} />;

  const problem = isTooMany ? tooManyTags : tags.problem;
  const footer = (
    <>
      {problem && <Notice tone="red" message={problem} />}
      <Button
        label={
          tagCount === 0
            ? 'No tags to make'
            : `Make ${describeRun(stock, tagCount, pagesNeeded(stock, tagCount, firstLabel))}`
        }
        icon="barcode-outline"
        disabled={tagCount === 0 || isTooMany}
        busy={tags.isBusy}
        onPress={tags.request}
      />
    </>
  );

  return (
    <Screen title="Print tags" subtitle={itemCount(items.length)} footer={footer}>
      <ItemsNotice title="No price yet, so no tag" advice="Add a price first." items={unpriced} />
      <ItemsNotice title="Sold or removed, so no tag" advice="Only stock gets tags." items={outOfStock} />
      {planTags(items, true).tagCount > tagged.length && (
        <Card>
          <SwitchRow
            label="One tag per unit"
            hint="Turn off for one tag per item"
            value={onePerUnit}
            onChange={setOnePerUnit}
          />
        </Card>
      )}
      <LabelsSection setup={setup} />
      {labelsPerPage(stock) > 1 && (
        <SectionCard title="Where to start" tone="accent">
          <Text color="secondary">Part-used sheet? Tap its first free label.</Text>
          <StartingLabelPicker
            stock={stock}
            firstLabel={firstLabel}
            tagCount={tagCount}
            onChange={(label) => setup.change({ firstLabel: label })}
          />
        </SectionCard>
      )}
      <AlignmentSection setup={setup} />
    </Screen>
  );
}
