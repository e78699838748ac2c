import { cheerAfter } from '@booth/core/selling/cheers';
import { useEffect, useEffectEvent, useState } from 'react';
import { useKept } from '@/hooks/useKept';
import { haptics } from '@/lib/device/haptics';

/** This celebration's message. It is stored at once, so that the next differs even after a restart. */
export function useCheer(): string {
  const [previous, keep] = useKept<string>('lastCheer');
  const [cheer] = useState(() => cheerAfter(previous));
  const onShown = useEffectEvent(() => {
    haptics.success();
    void keep(cheer);
  });
  useEffect(() => onShown(), []);
  return cheer;
}
