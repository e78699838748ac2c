import type { TagsReply } from '@booth/core/tags/requests';
import { linkTrouble } from '@/features/waiting/linkTrouble';
import { useHttp } from '@/hooks/useHttp';
import { useSyncNow } from '@/hooks/useSync';
import { unreachable } from '@/services/http';
import { makeTags } from '@/services/tags';
import { usePdfRequest } from './usePdfRequest';
import type { PrinterSetup } from './usePrinterSetup';

/** The server draws the tags, so it is first sent the titles and prices that are waiting on this phone. */
export function useTagsRequest(setup: PrinterSetup, itemIds: string[], onePerUnit: boolean) {
  const http = useHttp();
  const syncNow = useSyncNow();

  return usePdfRequest<{ tags: TagsReply; setup: PrinterSetup }>(async () => {
    const link = await syncNow();
    if (link === 'offline') return unreachable;
    const trouble = linkTrouble[link];
    if (trouble) return { ...unreachable, code: link, message: `${trouble.title}. ${trouble.message}` };

    const { stock, firstLabel, offset } = setup;
    const reply = await makeTags(http, { stock, firstLabel, offset, onePerUnit, itemIds });
    return reply.ok ? { ok: true, data: { tags: reply.data, setup } } : reply;
  });
}
