import {
  plainCode,
  CODE_LENGTH,
  type CodeHolder,
  type RouteRequest,
  type SignIn,
} from '@hrms/core';
import type {Attempt, Once} from 'lib/forms/saving';
import {useCallback, useEffect, useRef, useState} from 'react';
import {request} from 'services/api/client';
import {ApiError, asApiError} from 'services/api/errors';
import {send} from 'services/api/http';
import {signInIfFits} from './account';

type Redemption = RouteRequest<'acceptInvite'>['body'];

const ROUTE_FOR = {invite: 'acceptInvite', reset: 'resetPassword'} as const;

// A code that is not open gets `too_often` after ten such from one address (A8).
const NOT_OPEN = ['bad_code', 'bad_invite_code', 'bad_reset_code', 'too_often'];

const isNotOpen = (error: unknown) =>
  error instanceof ApiError && NOT_OPEN.includes(error.code);

interface Answer {
  code: string;
  holder?: CodeHolder;
  refusal?: string;
}

/** Whose a typed code is, and how a form trades it, of either kind, for a sign-in. */
export function useCode<Values>(typed: string, origin: string | undefined) {
  // Kept, since a spent code no longer tells whom to sign in as.
  const holders = useRef(new Map<string, CodeHolder>());
  const knownHolder = (code: string) => holders.current.get(plainCode(code));
  const describe = useCallback(
    async (code: string) => {
      const holder = await request('describeCode', {body: {code}}, {origin});
      holders.current.set(plainCode(code), holder);
      return holder;
    },
    [origin],
  );

  const [answer, setAnswer] = useState<Answer>();
  const shown = plainCode(typed);
  useEffect(() => {
    // Each question counts as a guess, so none is asked of half a code.
    if (!origin || shown.length !== CODE_LENGTH) return undefined;
    let wanted = true;
    describe(shown).then(
      (holder) => wanted && setAnswer({code: shown, holder}),
      (thrown: unknown) => {
        // Any other failure is told when the form is sent, which asks again.
        const error = asApiError(thrown);
        if (wanted && isNotOpen(error))
          setAnswer({code: shown, refusal: error.message});
      },
    );
    return () => {
      wanted = false;
    };
  }, [describe, origin, shown]);

  /** A code works once, so what it bought is found again with the password. */
  async function signInAfter({code, password}: Redemption, refusal: unknown) {
    if (!isNotOpen(refusal)) throw refusal;
    const holder = knownHolder(code);
    if (!holder) return undefined;
    const {email, orgId} = holder;
    return signInIfFits({email, orgId, password}, origin);
  }

  async function redeem({body}: Attempt<Values, Redemption>) {
    const {kind} = knownHolder(body.code) ?? (await describe(body.code));
    return request(ROUTE_FOR[kind], {body}, {origin}).catch(
      // A browser can send a request twice by itself, and report only the second reply.
      async (refusal: unknown) =>
        (await signInAfter(body, refusal)) ?? Promise.reject(refusal),
    );
  }

  const saving: Once<Values, Redemption, SignIn> = {
    kind: 'once',
    send: redeem,
    findSaved: ({body}) =>
      describe(body.code).then(
        () => undefined,
        (refusal: unknown) => signInAfter(body, refusal),
      ),
    async amend(signIn, attempt, {body: earlier}) {
      const {code, password} = attempt.body;
      if (plainCode(code) !== plainCode(earlier.code)) return redeem(attempt);
      const body = {current: earlier.password, password};
      const {accessToken} = signIn;
      await send('changePassword', {body}, {origin, accessToken});
      return signIn;
    },
  };
  return {...(answer?.code === shown && answer), saving};
}
