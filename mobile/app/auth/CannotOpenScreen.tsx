import { Button } from '@/components/Button';
import { WelcomeFrame } from '@/features/auth/WelcomeFrame';

interface CannotOpenProps {
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export default function CannotOpenScreen({ title, message, action }: CannotOpenProps) {
  return (
    <WelcomeFrame title={title} hint={message}>
      {action && <Button {...action} />}
    </WelcomeFrame>
  );
}
