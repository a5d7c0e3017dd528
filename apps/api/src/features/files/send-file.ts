import { extname } from 'node:path';
import type { FastifyReply } from 'fastify';
import { found } from '../../api-error';
import type { Shop } from '../../shop';

/** Only these open in the browser. Anything else is a download, since a customer's SVG or PDF can hold a script. */
const SHOWN_TYPES: Record<string, string> = {
  '.png': 'image/png',
  '.jpg': 'image/jpeg',
  '.webp': 'image/webp',
};

/** `downloadName` is the shop's own wording, never a customer's text. */
export async function sendFile(
  shop: Shop,
  reply: FastifyReply,
  key: string,
  downloadName?: string,
): Promise<FastifyReply> {
  const { stream, bytes } = found(await shop.files.read(key), 'file');
  const type = SHOWN_TYPES[extname(key)];
  if (downloadName || !type)
    void reply.header(
      'content-disposition',
      `attachment; filename="${downloadName ?? `artwork${extname(key)}`}"`,
    );
  return reply
    .type(type ?? 'application/octet-stream')
    .header('content-length', bytes)
    .header('content-security-policy', "default-src 'none'; sandbox")
    .send(stream);
}
