import { showToast } from '@/components/Toast';
import { useAppDispatch } from '@/hooks/useStore';
import type { AppThunk } from '@/lib/store/store';

/** Runs one of the store's repairs, and says so if the device could not store it. */
export function useRepair() {
  const dispatch = useAppDispatch();
  return (repair: AppThunk<Promise<void>>) =>
    dispatch(repair).catch(() =>
      showToast({
        message: 'This device could not store that. Free some space, then try again.',
        tone: 'red',
      }),
    );
}
