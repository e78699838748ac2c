import { useState } from 'react';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { usePillStyles } from '@/features/auth/usePillStyles';
import { SignInTrouble } from '@/features/auth/SignInTrouble';
import { useSignInStep } from '@/features/auth/useSignInStep';
import { WelcomeFrame } from '@/features/auth/WelcomeFrame';
import { useHttp } from '@/hooks/useHttp';
import { useAppSelector } from '@/hooks/useStore';
import { requestCode } from '@/services/signIn';
import type { SignInProps } from './routes';

const whySignedOut = {
  expired:
    'Please sign in again. Anything not yet sent is safe on this device, and goes once you are back in.',
  accountDeleted: 'Your account has been deleted.',
};

export function EmailScreen({ navigation }: SignInProps<'Welcome'>) {
  const signedOut = useAppSelector(({ session }) => (session.phase === 'signedOut' ? session : undefined));
  const [email, setEmail] = useState(signedOut?.email ?? '');
  const { run, busy, failure, retry } = useSignInStep();
  const http = useHttp();
  const pill = usePillStyles();

  function sendCode() {
    const address = email.trim();
    void run(
      () => requestCode(http, address),
      () => navigation.navigate('Code', { email: address }),
    );
  }

  return (
    <WelcomeFrame
      title="Booth Vendor Sales"
      hint="Know what you have, what sold, and what your booth really made."
    >
      {signedOut?.reason && <Notice message={whySignedOut[signedOut.reason]} />}
      <TextField
        label="Email"
        placeholder="you@example.com"
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={sendCode}
        error={failure?.field === 'email' ? failure.message : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        leading={<Icon name="mail-outline" color="muted" />}
        boxStyle={pill.field}
      />
      {failure && failure.field !== 'email' && <SignInTrouble failure={failure} onRetry={retry} />}
      <Button label="Send code" busy={busy} onPress={sendCode} style={pill.button} />
      <Text variant="hint" color="secondary" align="center">
        New or coming back, we email you a code. There is no password and no card, and an independent account
        is free.
      </Text>
    </WelcomeFrame>
  );
}
