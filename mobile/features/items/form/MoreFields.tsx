import { tagsOf } from '@booth/core/inventory/tags';
import { groupThousands } from '@booth/core/money';
import type { Item } from '@booth/core/records';
import { unitsLeft } from '@booth/core/stock';
import { DayField } from '@/components/DayField';
import { FoldingSection } from '@/components/SectionCard';
import { Stepper } from '@/components/Stepper';
import { TextField } from '@/components/TextField';
import { useToday } from '@/hooks/useToday';
import { TagInput } from '../TagInput';
import type { ItemForm } from './useItemForm';

export const moreFieldNames = ['description', 'tags', 'quantity', 'sku', 'source', 'acquiredOn'];

export function MoreFields({ form, item }: { form: ItemForm; item: Item | undefined }) {
  const { values, errors, change } = form;
  const today = useToday();
  const filledIn = [
    ...tagsOf(values.tags),
    values.source,
    values.quantity > 1 && `quantity ${values.quantity}`,
  ];
  return (
    <FoldingSection
      title="More details"
      tone="blue"
      summary={filledIn.filter(Boolean).join(' · ') || 'Tags, description, quantity, SKU, source and day'}
      reveal={moreFieldNames.some((name) => errors[name])}
    >
      <TagInput value={values.tags} error={errors.tags} onChange={(tags) => change({ tags })} />
      <TextField
        label="Description"
        placeholder="Maker, age, size, condition"
        multiline
        value={values.description}
        error={errors.description}
        onChangeText={(description) => change({ description })}
      />
      <Stepper
        label={item ? 'Quantity first acquired' : 'Quantity'}
        hint={
          item
            ? `${groupThousands(unitsLeft(item))} left. Bought more? Use Add stock on the item’s page.`
            : 'Price and cost are for one.'
        }
        value={values.quantity}
        error={errors.quantity}
        onChange={(quantity) => change({ quantity })}
      />
      <TextField
        label="SKU"
        hint="Leave it blank and one is made for you."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={values.sku}
        error={errors.sku}
        onChangeText={(sku) => change({ sku })}
      />
      <TextField
        label="Source"
        placeholder="Where you found it"
        value={values.source}
        error={errors.source}
        onChangeText={(source) => change({ source })}
      />
      <DayField
        label="Day acquired"
        max={today}
        value={values.acquiredOn}
        error={errors.acquiredOn}
        onChange={(acquiredOn) => change({ acquiredOn })}
      />
    </FoldingSection>
  );
}
