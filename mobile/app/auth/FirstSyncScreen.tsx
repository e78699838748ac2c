import { Button } from '@/components/Button';
import { Loading } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { useSignOut } from '@/features/account/useSignOut';
import { WelcomeFrame } from '@/features/auth/WelcomeFrame';
import { linkTrouble } from '@/features/waiting/linkTrouble';
import { useAppSelector } from '@/hooks/useStore';
import { useSyncNow } from '@/hooks/useSync';

export default function FirstSyncScreen() {
  const progress = useAppSelector(({ sync }) => sync.progress);
  const trouble = useAppSelector(({ sync }) => linkTrouble[sync.link]);
  const syncNow = useSyncNow();
  const signOut = useSignOut();
  return (
    <WelcomeFrame
      title="Getting your books"
      hint="This happens once. After it, the app works with or without signal."
    >
      {progress !== null ? (
        <ProgressBar label={`${Math.round(progress * 100)}% done`} fraction={progress} />
      ) : trouble ? (
        <>
          <Notice tone="amber" {...trouble} action={{ label: 'Try again', onPress: syncNow }} />
          <Button label="Sign out" variant="plain" onPress={signOut} />
        </>
      ) : (
        <Loading label="Just a moment" />
      )}
    </WelcomeFrame>
  );
}
