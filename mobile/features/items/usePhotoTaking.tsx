import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { openSettings } from '@/lib/device/openSettings';
import { pickPhoto, recoverPhoto, type PhotoSource, type PickedPhoto } from '@/lib/device/pickPhoto';

export interface PhotoTaking {
  take(source: PhotoSource): Promise<void>;
  isBusy: boolean;
  /** Says why the last try brought no photo. Show it beside the buttons. */
  notice: ReactNode;
}

function noticeOf(picked: PickedPhoto | undefined): ReactNode {
  if (picked?.outcome === 'failed') return <Notice tone="red" message={picked.message} />;
  return (
    picked?.outcome === 'denied' && (
      <Notice
        tone="amber"
        icon="camera-outline"
        title="The camera is turned off for this app"
        message="Allow it in Settings, or save without a photo and add one later."
        action={openSettings ? { label: 'Open Settings', onPress: openSettings } : undefined}
      />
    )
  );
}

/** `onPhoto` also gets the photo that was being taken when Android ended the app. */
export function usePhotoTaking(onPhoto: (photoUrl: string) => void): PhotoTaking {
  const [last, setLast] = useState<PickedPhoto>();
  const [isBusy, setIsBusy] = useState(false);

  function receive(picked: PickedPhoto) {
    setLast(picked);
    if (picked.outcome === 'picked') onPhoto(picked.photoUrl);
  }

  const receiveRecovered = useEffectEvent(receive);
  useEffect(() => void recoverPhoto().then((picked) => receiveRecovered(picked)), []);

  async function take(source: PhotoSource) {
    setIsBusy(true);
    receive(await pickPhoto(source));
    setIsBusy(false);
  }

  return { take, isBusy, notice: noticeOf(last) };
}
