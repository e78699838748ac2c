import { serverUrl } from '@/lib/device/serverUrl';
import { createHttp, type Http } from '@/services/http';
import { useAppSelector } from './useStore';

export const useToken = (): string | undefined =>
  useAppSelector(({ session }) => ('token' in session ? session.token : undefined));

/** For what only the server can do. Changes to the books go through `useSave`. */
export function useHttp(): Http {
  const token = useToken();
  return createHttp({ baseUrl: serverUrl, fetch, token });
}
