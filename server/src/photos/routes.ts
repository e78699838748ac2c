import { hash, randomUUID } from 'node:crypto';
import { id as photoId } from '@booth/core/schemas/fields';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Routes } from '../context';
import { RequestRefused, notFound } from '../errors';
import { mayViewPhoto } from '../ledger/photoClaims';
import { PHOTO_BYTES, photoTooLarge } from './photoLimits';
import { photoSizes } from './photoStore';
import { storePhoto } from './storePhoto';

export const photoRoutes: Routes = (app, context) => {
  const largePictures = pLimit(1);
  app.post(
    '/photos',
    {
      schema: {
        summary: 'Upload a photo, as multipart `file` with an optional `id`',
        consumes: ['multipart/form-data'],
        response: { 200: z.object({ photoUrl: z.string() }) },
      },
    },
    async (request) => {
      const { id = idForUnnamedUpload(request), file } = await readUpload(request);
      return { photoUrl: await storePhoto(context, request.userId, id, file, largePictures) };
    },
  );

  app.get(
    '/photos/:id',
    {
      schema: {
        summary: 'A photo or its thumbnail, as JPEG',
        params: z.object({ id: z.string() }),
        querystring: z.object({ size: z.enum(photoSizes).default('full') }),
      },
    },
    async ({ params: { id }, query, userId }, reply) => {
      const mayView = photoId.safeParse(id).success && (await mayViewPhoto(context.db, userId, id));
      const jpeg = mayView && (await context.photos.get(id, query.size));
      if (!jpeg) throw notFound('photo');
      return reply
        .type('image/jpeg')
        .headers({ 'cache-control': 'private, max-age=31536000, immutable', vary: 'Authorization, Origin' })
        .send(jpeg);
    },
  );
};

async function readUpload(request: FastifyRequest): Promise<{ id?: string; file: Buffer }> {
  const form: Record<string, unknown> = {};
  try {
    const limits = { fileSize: PHOTO_BYTES, files: 1, parts: 8, fieldSize: 100 };
    for await (const part of request.parts({ limits })) {
      form[part.fieldname] = part.type === 'file' ? await part.toBuffer() : part.value;
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw photoTooLarge();
    throw new RequestRefused(400, 'invalid', 'Send one photo at a time, as a multipart form.', 'file');
  }
  if (!Buffer.isBuffer(form.file))
    throw new RequestRefused(400, 'invalid', 'Attach the photo as "file".', 'file');
  const id = photoId.optional().safeParse(form.id);
  if (!id.success) throw new RequestRefused(400, 'invalid', "A photo's id is a lower-case UUID.", 'id');
  return { id: id.data, file: form.file };
}

/** With an Idempotency-Key the id follows from it, so that a retry lands on the same photo. */
function idForUnnamedUpload({ headers, userId }: FastifyRequest): string {
  const key = headers['idempotency-key'];
  if (!key) return randomUUID();
  return hash('sha256', `${userId} ${key}`).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
