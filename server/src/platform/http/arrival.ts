import {IncomingMessage} from 'node:http';
import type {FastifyRequest} from 'fastify';
import {now} from '../clock';

/** Notes when its last byte came off the wire, however much later that is read. */
export class TimedMessage extends IncomingMessage {
  arrivedAt: number | undefined;

  override push(chunk: unknown, encoding?: BufferEncoding) {
    if (chunk === null) this.arrivedAt = now();
    return super.push(chunk, encoding);
  }
}

/** A call's time: a body that is held back can't date it earlier, nor a queue later (P6). */
export const arrivalOf = ({raw}: FastifyRequest) =>
  (raw as TimedMessage).arrivedAt ?? now();
