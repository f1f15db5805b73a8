import {Readable} from 'node:stream';
import {MINUTE_MS} from '@hrms/core';
import {create as attachment} from 'content-disposition';
import type {FastifyReply} from 'fastify';
import {judgeCaller} from '../caller';
import type {Call} from '../context';
import {whenOver} from './connections';
import type {Download} from './handlers';

const PIECE_BYTES = 64 * 1024;
const JUDGE_EVERY_BYTES = 4 * PIECE_BYTES;
const STALL_MS = 30_000;
const MAX_SEND_MS = 15 * MINUTE_MS;

/** Small enough that even a slow reader is seen to make progress. */
async function* piecesOf(content: Download['content'], stall: NodeJS.Timeout) {
  const chunks: AsyncIterable<Buffer> | Buffer[] = Buffer.isBuffer(content)
    ? [content]
    : content;
  for await (const chunk of chunks) {
    for (let at = 0; at < chunk.length; at += PIECE_BYTES) {
      stall.refresh();
      yield chunk.subarray(at, at + PIECE_BYTES);
    }
  }
}

/** Ends with a refusal once the caller is less than they were when it was made (A12). */
async function* whileAllowed(call: Call, pieces: AsyncIterable<Buffer>) {
  const {db, me, signInId} = call;
  let unjudged = Infinity;
  for await (const piece of pieces) {
    if (unjudged >= JUDGE_EVERY_BYTES) {
      await judgeCaller(db, {me, signInId});
      unjudged = 0;
    }
    unjudged += piece.length;
    yield piece;
  }
}

/** Resolves once the file is sent or cut off, and what it held is let go. */
export async function sendDownload(
  reply: FastifyReply,
  call: Call,
  {name, mime, content}: Download,
) {
  const cut = () => reply.request.socket.destroy();
  const stall = setTimeout(cut, STALL_MS);
  const deadline = setTimeout(cut, MAX_SEND_MS);
  const body = Readable.from(whileAllowed(call, piecesOf(content, stall)), {
    objectMode: false,
  });
  try {
    if (Buffer.isBuffer(content))
      reply.header('content-length', content.length);
    reply.type(mime).header('content-disposition', attachment(name)).send(body);
    await whenOver(reply);
  } finally {
    clearTimeout(stall);
    clearTimeout(deadline);
    body.destroy();
    if (!Buffer.isBuffer(content)) content.destroy();
  }
}
