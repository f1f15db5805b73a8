import {LIVE_SIGNED_OUT, type LiveMessage} from '@hrms/core';
import {throttle} from 'es-toolkit';
import type {WebSocket} from 'ws';
import {judgeCaller} from './caller';
import type {Call} from './context';
import type {Broadcast, BroadcastListener} from './database/store';
import {Refusal} from './refusal';

export const TRY_AGAIN = 1013;
const MAX_PER_PERSON = 20;
const PACE_MS = 1000;

interface Member {
  socket: WebSocket;
  call: Pick<Call, 'db' | 'me' | 'signInId'>;
  admin: boolean;
  send(message: LiveMessage): void;
}

function senderFor(socket: WebSocket): Member['send'] {
  const send = ({kind, refId}: LiveMessage) =>
    socket.send(JSON.stringify({kind, refId}));
  // In a morning rush or a mass invite, one message a second says as much as thousands.
  const paced: Partial<Record<LiveMessage['kind'], typeof send>> = {
    punch: throttle(send, PACE_MS),
    invite_changed: throttle(send, PACE_MS),
  };
  return (message) => (paced[message.kind] ?? send)(message);
}

/** Ends the connection of a sign-in that has ended, or whose role has changed. */
const watch = ({socket, call, admin}: Member) =>
  void judgeCaller(call.db, {...call, access: 'signed_in'}).then(
    ({role}) => admin !== (role === 'admin') && socket.close(TRY_AGAIN),
    (error) =>
      socket.close(error instanceof Refusal ? LIVE_SIGNED_OUT : TRY_AGAIN),
  );

/** This node's live connections, by the audiences that they belong to. */
export class LiveHub implements BroadcastListener {
  private readonly audiences = new Map<string, Set<Member>>();

  join(socket: WebSocket, {db, me, signInId}: Call) {
    if (socket.readyState !== socket.OPEN) return;
    const admin = me.role === 'admin';
    const member = {
      socket,
      call: {db, me, signInId},
      admin,
      send: senderFor(socket),
    };
    const own = [...(this.audiences.get(`${db.orgId}/${me.id}`) ?? [])];
    for (const older of own.slice(0, 1 - MAX_PER_PERSON))
      older.socket.terminate();

    for (const to of [me.id, 'everyone', ...(admin ? ['admins'] : [])]) {
      const name = `${db.orgId}/${to}`;
      const members = this.audiences.get(name) ?? new Set();
      this.audiences.set(name, members.add(member));
      socket.once('close', () => {
        members.delete(member);
        if (members.size === 0) this.audiences.delete(name);
      });
    }
    member.send({kind: 'ready', refId: me.id});
    // The sign-in may have ended since its token was read.
    watch(member);
  }

  deliver(broadcast: Broadcast) {
    const members = this.audiences.get(`${broadcast.orgId}/${broadcast.to}`);
    for (const member of members ?? []) {
      member.send(broadcast);
      if (
        broadcast.kind === 'employee_changed' &&
        broadcast.to === member.call.me.id
      ) {
        watch(member);
      }
    }
  }

  /** Apps reconnect, and then refresh what they show. */
  interrupted() {
    for (const members of this.audiences.values()) {
      for (const {socket} of members) socket.close(TRY_AGAIN);
    }
  }
}
