import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { WelcomeFrame } from '@/features/auth/WelcomeFrame';
import { BoothNameFields } from '@/features/booths/BoothNameFields';
import { BoothRateFields } from '@/features/booths/BoothRateFields';
import { useBoothForm } from '@/features/booths/useBoothForm';
import { useEndedAccess } from '@/features/pairing/useEndedAccess';

/** Shown until the account has a booth, which then replaces it with the tabs. */
export default function BoothSetupScreen() {
  const navigation = useNavigation();
  const form = useBoothForm();
  const ended = useEndedAccess();
  const [naming, setNaming] = useState(false);

  if (naming) {
    return (
      <WelcomeFrame title="Name your booth" hint="Only the name is needed. You can change any of it later.">
        <Card>
          <BoothNameFields form={form} onSubmit={form.save} />
          <BoothRateFields form={form} />
          <Button label="Create booth" busy={form.isSaving} onPress={form.save} />
        </Card>
        <Button label="Back" variant="plain" onPress={() => setNaming(false)} />
      </WelcomeFrame>
    );
  }
  return (
    <WelcomeFrame title="Set up your booth" hint="How do you keep track of what sells?">
      {ended && <Notice tone="amber" title={ended} message="Ask its manager if that is a mistake." />}
      <Card>
        <Row
          icon="storefront-outline"
          tone="accent"
          title="Start independent"
          hint="Free. Add your finds, record your own sales and see your profit."
          onPress={() => setNaming(true)}
        />
      </Card>
      <Card>
        <Row
          icon="business-outline"
          tone="blue"
          title="Connect to a mall"
          hint="Your mall records the sales, and gave you a pairing code."
          onPress={() => navigation.navigate('Pairing')}
        />
      </Card>
      <Button
        label="Account"
        variant="plain"
        icon="person-circle-outline"
        onPress={() => navigation.navigate('Account')}
      />
    </WelcomeFrame>
  );
}
