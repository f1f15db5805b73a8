import type {MessagePort, Worker} from 'node:worker_threads';

type Question = {slot: number; name: string; input: unknown};
type Answer = {slot: number; output?: unknown; error?: unknown};
type Offer = Record<string, (input: never) => unknown>;

/**
 * Offers functions to the thread at the other end, and gives the way to call those
 * that it offers. Open calls wait in reused slots: a Map with this turnover keeps
 * every reply alive until a full collection. A call through a pool costs four of these.
 */
export function link<Theirs extends Offer>(
  port: MessagePort | Worker,
  ours: Offer,
  /** Gives the error that every call fails with, once the other end is gone. */
  ended?: Promise<Error>,
) {
  const waiting: (((answer: Answer) => void) | undefined)[] = [];
  const free: number[] = [];
  let gone: Error | undefined;
  void ended?.then((error) => {
    gone = error;
    waiting.forEach((settle, slot) => settle?.({slot, error}));
  });

  async function answer({slot, name, input}: Question) {
    try {
      const output = await ours[name]?.(input as never);
      port.postMessage({slot, output} satisfies Answer);
    } catch (error) {
      port.postMessage({slot, error} satisfies Answer);
    }
  }

  port.on('message', (message: Question | Answer) => {
    if ('name' in message) return void answer(message);
    waiting[message.slot]?.(message);
    waiting[message.slot] = undefined;
    free.push(message.slot);
  });

  return <Name extends keyof Theirs & string>(
    name: Name,
    ...[input]: Parameters<Theirs[Name]>
  ) =>
    new Promise<Awaited<ReturnType<Theirs[Name]>>>((resolve, reject) => {
      if (gone) return reject(gone);
      const slot = free.pop() ?? waiting.length;
      waiting[slot] = (reply) =>
        'error' in reply ? reject(reply.error) : resolve(reply.output as never);
      port.postMessage({slot, name, input} satisfies Question);
    });
}
