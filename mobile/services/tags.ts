import type { AlignmentRequest, PdfReply, TagsReply, TagsRequest } from '@booth/core/tags/requests';
import type { Http } from './http';

export const makeTags = (http: Http, body: TagsRequest) =>
  http<TagsReply>('POST', '/tags', { body, timeoutMs: 60_000 });

export const makeAlignmentPage = (http: Http, body: AlignmentRequest) =>
  http<PdfReply>('POST', '/tags/alignment', { body });
