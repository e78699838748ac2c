import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { PairedMall } from '@/features/pairing/PairedMall';
import { usePairing } from '@/features/pairing/usePairing';
import { useOpenTab } from '@/hooks/useOpenTab';

export default function PairingScreen() {
  const { code, codeError, trouble, isConnecting, paired, type, connect } = usePairing();
  const openTab = useOpenTab();

  if (paired) {
    return (
      <Screen
        title="You’re connected"
        footer={<Button label="Continue" onPress={() => openTab({ screen: 'Items' })} />}
      >
        <PairedMall {...paired} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Connect to a mall"
      footer={<Button label="Connect" busy={isConnecting} onPress={connect} />}
    >
      <Card>
        <Text color="secondary">
          Ask your mall for a pairing code. The mall never sees what you paid for your finds, or your
          independent booths.
        </Text>
        <TextField
          label="Pairing code"
          hint="8 letters and digits"
          value={code}
          error={codeError}
          maxLength={20}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onChangeText={type}
          onSubmitEditing={connect}
        />
      </Card>
      {trouble && <Notice tone="red" message={trouble} />}
    </Screen>
  );
}
