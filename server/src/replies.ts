import { z } from 'zod';

export const problemReply = z.object({ code: z.string(), message: z.string(), field: z.string().optional() });

export const versionReply = z.object({ version: z.int(), notice: z.string().optional() });
