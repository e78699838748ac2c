import { fileTooLarge, importFields, importKinds, importLimits } from '@booth/core/imports/fields';
import { questionIds } from '@booth/core/imports/wire';
import { limits } from '@booth/core/limits';
import * as field from '@booth/core/schemas/fields';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { RequestRefused } from '../errors';
import { oneLine, shortened, tidyText } from './cells/text';

/** A part sent as `application/json` arrives parsed, and any other as text. */
function json<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess((value) => {
    try {
      return typeof value === 'string' ? (JSON.parse(value) as unknown) : (value ?? {});
    } catch {
      return value;
    }
  }, schema);
}

const uploadFields = z.object({
  boothId: field.boothId,
  kind: z.enum(importKinds, 'Choose items or sales.'),
  commit: z.enum(['true', 'false'], 'Set commit to true or false.').default('false'),
  mapping: json(
    z.record(
      z.string(),
      z.enum(importFields, `A column can be null, or one of ${importFields.join(', ')}.`).nullable(),
      'The mapping must be a JSON object.',
    ),
  ).prefault({}),
  answers: json(
    z.partialRecord(z.enum(questionIds), z.string(), 'The answers must be a JSON object.'),
  ).prefault({}),
  /** When the vendor acted, with their offset. It gives "today". */
  at: field.instant.optional(),
  /** A phone sends the file under the name of its own copy, so the name that the vendor knows comes apart. */
  fileName: z.string().optional(),
});

export type Upload = z.infer<typeof uploadFields> & { bytes: Buffer; fileName: string };

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const values = new Map<string, unknown>();
  let file: Pick<Upload, 'bytes' | 'fileName'> | undefined;
  try {
    const partLimits = { fileSize: importLimits.fileBytes, files: 1, fields: 10, fieldSize: 64 * 1024 };
    for await (const part of request.parts({ limits: partLimits })) {
      if (part.type === 'field') values.set(part.fieldname, part.value);
      else file = { bytes: await part.toBuffer(), fileName: part.filename ?? '' };
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'FST_REQ_FILE_TOO_LARGE') {
      throw new RequestRefused(413, 'over_limit', fileTooLarge, 'file');
    }
    throw new RequestRefused(
      400,
      'invalid',
      'The upload could not be read. Send one file, as a multipart form.',
    );
  }

  const { data, error } = uploadFields.safeParse(Object.fromEntries(values));
  if (error)
    throw new RequestRefused(
      400,
      'invalid',
      error.issues[0]?.message ?? error.message,
      String(error.issues[0]?.path[0]),
    );
  if (!file) throw new RequestRefused(400, 'invalid', 'Choose a file to import.', 'file');
  const fileName = shortened(oneLine(tidyText(data.fileName ?? file.fileName)), limits.titleLength);
  return { ...data, bytes: file.bytes, fileName };
}
