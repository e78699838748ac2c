import { useState } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { SignInTrouble } from '@/features/auth/SignInTrouble';
import { usePillStyles } from '@/features/auth/usePillStyles';
import { useSignInStep } from '@/features/auth/useSignInStep';
import { WelcomeFrame } from '@/features/auth/WelcomeFrame';
import { useHttp } from '@/hooks/useHttp';
import { useAppDispatch } from '@/hooks/useStore';
import { announce } from '@/lib/device/announce';
import { signIn } from '@/lib/store/session';
import { requestCode, verifyCode } from '@/services/signIn';
import type { SignInProps } from './routes';

const codeLength = 6;
const resent = 'A new code is on its way';

export function CodeScreen({ navigation, route }: SignInProps<'Code'>) {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const [tooShort, setTooShort] = useState(false);
  const [isResent, setIsResent] = useState(false);
  const { run, busy, failure, retry } = useSignInStep();
  const http = useHttp();
  const dispatch = useAppDispatch();
  const pill = usePillStyles();

  function verify(digits: string) {
    setTooShort(digits.length < codeLength);
    if (digits.length === codeLength)
      void run(
        () => verifyCode(http, email, digits),
        (reply) => dispatch(signIn(reply)),
      );
  }

  // The field has no length limit, which would cut a pasted "123 456" short.
  function type(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, codeLength);
    setCode(digits);
    if (digits.length === codeLength && digits !== code) verify(digits);
  }

  function resend() {
    setIsResent(false);
    void run(
      () => requestCode(http, email),
      () => {
        setCode('');
        setIsResent(true);
        announce(resent);
      },
    );
  }

  const wrongCode = failure?.code === 'wrong_code' ? failure.message : undefined;
  return (
    <WelcomeFrame title="Check your email" hint={`We sent a code to ${email}. It lasts 10 minutes.`}>
      <TextField
        label="6-digit code"
        value={code}
        onChangeText={type}
        onSubmitEditing={() => verify(code)}
        error={tooShort ? 'Enter all 6 digits.' : wrongCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectTextOnFocus
        boxStyle={pill.field}
        style={pill.digits}
      />
      {failure && !wrongCode && <SignInTrouble failure={failure} onRetry={retry} />}
      {isResent && !failure && <Notice tone="green" message={resent} />}
      <Button label="Sign in" busy={busy} onPress={() => verify(code)} style={pill.button} />
      <Stack gap="xs">
        <Button label="Send a new code" variant="plain" size="small" onPress={resend} />
        <Button label="Use another email" variant="plain" size="small" onPress={navigation.goBack} />
      </Stack>
    </WelcomeFrame>
  );
}
