import { currencies, currencySymbols, type Currency } from '@booth/core/money';
import type { Profile } from '@booth/core/records';
import { useState } from 'react';
import { OptionRow } from '@/components/OptionRow';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSaveSettings } from './useSaveSettings';

const names: Record<Currency, string> = {
  USD: 'US dollar',
  CAD: 'Canadian dollar',
  AUD: 'Australian dollar',
  NZD: 'New Zealand dollar',
  MXN: 'Mexican peso',
  GBP: 'Pound sterling',
  EUR: 'Euro',
  CHF: 'Swiss franc',
  SEK: 'Swedish krona',
  NOK: 'Norwegian krone',
  DKK: 'Danish krone',
  ZAR: 'South African rand',
  INR: 'Indian rupee',
};

const describe = (currency: Currency) => `${names[currency]} (${currencySymbols[currency].trim()})`;

export function CurrencyRow({ profile }: { profile: Profile }) {
  const [choosing, setChoosing] = useState(false);
  const saveSettings = useSaveSettings(profile.id);

  function choose(currency: Currency) {
    setChoosing(false);
    void saveSettings({ currency });
  }

  return (
    <>
      <Row
        title="Currency"
        hint={describe(profile.currency)}
        icon="cash-outline"
        tone="green"
        onPress={() => setChoosing(true)}
      />
      <Sheet visible={choosing} title="Currency" onClose={() => setChoosing(false)}>
        <Text color="muted">This changes the symbol only. No amount is converted.</Text>
        <Stack gap="xs" role="radiogroup" aria-label="Currency">
          {currencies.map((currency) => (
            <OptionRow
              key={currency}
              title={describe(currency)}
              selected={currency === profile.currency}
              onPress={() => choose(currency)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
