import type { YearSection } from '@booth/core/reports/yearSections';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/Divider';
import { FactRow } from '@/components/FactRow';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { countOf } from '@booth/core/countOf';

export function YearSectionCard({ section }: { section: YearSection }) {
  const money = useMoneyFormat();
  return (
    <SectionCard title={section.title}>
      {section.lines.map(({ label, cents, role, unknown }) => (
        <Fragment key={label}>
          {role === 'total' && <Divider />}
          <View>
            <FactRow
              label={label}
              value={money(role === 'less' ? -cents : cents)}
              variant={role === 'total' ? 'total' : 'fact'}
              tone={role === 'total' && cents < 0 ? 'red' : undefined}
            />
            {unknown && unknown.count > 0 && (
              <Text variant="hint" tone="amber">
                Leaves out {countOf(unknown.count, unknown.noun)} of unknown cost
              </Text>
            )}
          </View>
        </Fragment>
      ))}
    </SectionCard>
  );
}
