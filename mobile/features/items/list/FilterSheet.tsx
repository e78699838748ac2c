import {
  noRefinements,
  refineItems,
  shelfOf,
  ageNames,
  ages,
  type Refinements,
} from '@booth/core/inventory/filter';
import { flagNames, flags, type Flag } from '@booth/core/inventory/flags';
import { itemCount } from '@booth/core/inventory/words';
import type { Item } from '@booth/core/records';
import { searchItems } from '@booth/core/search';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Columns } from '@/components/Columns';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { Inline } from '@/components/Stack';
import { useToday } from '@/hooks/useToday';
import { PriceRangeFields, readPriceRange, typedPriceRange } from './PriceRangeFields';
import { TagChoice } from './TagChoice';
import type { ListView } from './useListView';

interface FilterSheetProps {
  items: readonly Item[];
  view: ListView;
  onClose: () => void;
}

/** Each chip counts what the list would show with it chosen. */
export default function FilterSheet({ items, view, onClose }: FilterSheetProps) {
  const today = useToday();
  const [chosen, setChosen] = useState(view.refinements);
  const [prices, setPrices] = useState(() => typedPriceRange(view.refinements));
  const { range, errors } = readPriceRange(prices);
  const wanted = { ...chosen, ...range };

  const candidates = shelfOf(searchItems(items, view.query), view.status).items;
  const shownWith = (change: Partial<Refinements>) =>
    refineItems(candidates, { ...wanted, ...change }, today);
  const shown = shownWith({});
  const toggledFlags = (flag: Flag) =>
    flagNames.filter((name) => chosen.flags.includes(name) !== (name === flag));

  function apply(refinements: Refinements) {
    view.setRefinements(refinements);
    onClose();
  }

  const footer = (
    <Columns minWidth={120}>
      <Button label="Clear all" variant="outline" onPress={() => apply(noRefinements)} />
      <Button
        label={`Show ${itemCount(shown.length)}`}
        disabled={Object.keys(errors).length > 0}
        onPress={() => apply(wanted)}
      />
    </Columns>
  );
  return (
    <Sheet title="Filter items" onClose={onClose} footer={footer}>
      <Field label="Still to do">
        <Inline>
          {flagNames.map((flag) => (
            <Chip
              key={flag}
              role="checkbox"
              label={flags[flag].label}
              count={shown.filter(flags[flag].appliesTo).length}
              selected={chosen.flags.includes(flag)}
              onPress={() => setChosen({ ...chosen, flags: toggledFlags(flag) })}
            />
          ))}
        </Inline>
      </Field>
      <Field label="Time in stock">
        <Inline>
          {ageNames.map((age) => (
            <Chip
              key={age}
              role="checkbox"
              label={ages[age].label}
              count={shownWith({ age }).length}
              selected={age === chosen.age}
              onPress={() => setChosen({ ...chosen, age: age === chosen.age ? null : age })}
            />
          ))}
        </Inline>
      </Field>
      <PriceRangeFields value={prices} errors={errors} onChange={setPrices} />
      <TagChoice
        items={shownWith({ tag: null })}
        value={chosen.tag}
        onChange={(tag) => setChosen({ ...chosen, tag })}
      />
    </Sheet>
  );
}
