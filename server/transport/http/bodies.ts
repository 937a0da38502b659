import type { FastifyInstance, FastifyRequest } from 'fastify';

import { limits, type Endpoint } from '#contract';

import { invalidInput, Refusal } from '../../basics/refusal';
import type { UploadedFile } from '../../services/handlers';

const formLimits: Record<NonNullable<Endpoint['file']>, { fileSize: number; fieldSize: number }> = {
  photo: { fileSize: limits.photoBytes, fieldSize: 1_000 },
  // One field can list every row that is to be left out.
  priceList: { fileSize: limits.priceListBytes, fieldSize: 10 * limits.priceListRows },
};

/** Bodies are JSON. An empty one is no body, whatever type the client's library gave it. */
export function acceptJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    'application/json',
    // Kept as bytes until it is whole, so that a half-sent body takes none of the heap.
    { parseAs: 'buffer' },
    (request, bytes, done) => {
      if (bytes.length === 0) done(null, undefined);
      else void parseJson(request, bytes.toString(), done);
    },
  );
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => {
    done(bytes.length === 0 ? null : invalidInput({ path: '', issue: 'INVALID' }), undefined);
  });
}

/** Reads a multipart body: one `file`, and a few fields before or after it. */
export async function readForm(
  request: FastifyRequest,
  kind: NonNullable<Endpoint['file']>,
): Promise<{ file: UploadedFile; fields: object }> {
  const { fileSize, fieldSize } = formLimits[kind];
  const fields = new Map<string, unknown>();
  let file: UploadedFile | undefined;

  try {
    const parts = request.parts({
      limits: { fileSize, files: 1, fields: 10, fieldSize, parts: 11 },
    });
    for await (const part of parts) {
      if (part.type === 'field' && part.valueTruncated) {
        throw new Refusal('TOO_LARGE', { limit: fieldSize });
      }
      if (part.type === 'field') fields.set(part.fieldname, part.value);
      else if (part.fieldname === 'file')
        file = { name: part.filename, bytes: await part.toBuffer() };
      else await part.toBuffer();
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new Refusal('TOO_LARGE', { limit: fileSize });
    }
    throw invalidInput({ path: 'file', issue: request.isMultipart() ? 'INVALID' : 'REQUIRED' });
  }

  if (!file) throw invalidInput({ path: 'file', issue: 'REQUIRED' });
  return { file, fields: Object.fromEntries(fields) };
}
