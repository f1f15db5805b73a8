import {delay} from 'es-toolkit';

/** Else a caller who sends again at once would keep the node busy with refusing. */
const REFUSAL_PAUSE_MS = 250;

/** A node serves groups (organisations or addresses), and a group has members. */
export type Level = 'member' | 'group' | 'node';

export interface Limits {
  running: Record<Level, number>;
  waiting: Record<Level, number>;
  maxWaitMs: number;
}

export interface Claimant {
  group: string;
  member: string;
  /** The error for a call that finds a share full, or that has waited too long. */
  refusal(cause: Level | 'wait', limit: number): Error;
}

/** What one member, one group or the whole node has in flight. */
class Share {
  running = 0;
  waiting = 0;
  readonly parts = new Map<string, Share>();
  /** The parts that have calls waiting, with the one served longest ago first. */
  readonly line = new Set<Share>();
  /** Of a member: what starts each waiting call. */
  readonly calls = new Set<() => void>();

  constructor(
    readonly level: Level,
    readonly key = '',
    readonly whole?: Share,
  ) {}

  part(level: Level, key: string) {
    let part = this.parts.get(key);
    if (!part) this.parts.set(key, (part = new Share(level, key, this)));
    return part;
  }

  /** This share, or the nearest above it, that has reached a limit. */
  fullAt(limits: Limits, kind: 'running' | 'waiting'): Share | undefined {
    return this[kind] >= limits[kind][this.level]
      ? this
      : this.whole?.fullAt(limits, kind);
  }

  /** Counts calls here and above. A share that starts one goes to the end of its line. */
  count(running: number, waiting: number) {
    this.running += running;
    this.waiting += waiting;
    const {whole} = this;
    if (!whole) return;
    if (running > 0 || this.waiting === 0) whole.line.delete(this);
    if (this.waiting > 0) whole.line.add(this);
    else if (this.running === 0) whole.parts.delete(this.key);
    whole.count(running, waiting);
  }

  /** What starts the call whose turn it is, if one may run. */
  next(limits: Limits): (() => void) | undefined {
    if (this.running >= limits.running[this.level]) return undefined;
    for (const part of this.line) {
      const start = part.next(limits);
      if (start) return start;
    }
    const [start] = this.calls;
    return start;
  }
}

/**
 * Bounds the calls that run and that wait. Groups take turns, and so do the members
 * of each, so one who sends thousands is ahead of another by one call at most.
 */
export class FairQueue {
  private readonly node = new Share('node');

  constructor(private readonly limits: Limits) {}

  async run<Value>(claimant: Claimant, work: () => Promise<Value>) {
    const share = this.node
      .part('group', claimant.group)
      .part('member', claimant.member);
    if (share.fullAt(this.limits, 'running')) await this.wait(share, claimant);
    else share.count(1, 0);
    try {
      return await work();
    } finally {
      share.count(-1, 0);
      this.node.next(this.limits)?.();
    }
  }

  private async wait(share: Share, claimant: Claimant) {
    const {waiting, maxWaitMs} = this.limits;
    const full = share.fullAt(this.limits, 'waiting');
    if (full) {
      // Forgets a share that was made for this call alone.
      share.count(0, 0);
      await delay(REFUSAL_PAUSE_MS);
      throw claimant.refusal(full.level, waiting[full.level]);
    }
    return new Promise<void>((resolve, reject) => {
      const giveUp = setTimeout(() => {
        share.calls.delete(start);
        share.count(0, -1);
        reject(claimant.refusal('wait', maxWaitMs / 1000));
      }, maxWaitMs);
      function start() {
        clearTimeout(giveUp);
        share.calls.delete(start);
        share.count(1, -1);
        resolve();
      }
      share.calls.add(start);
      share.count(0, 1);
    });
  }
}
