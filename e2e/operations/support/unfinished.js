import {once} from 'node:events';
import {request} from 'node:http';

/** A punch whose headers the server has taken, and whose body is still to be sent. */
export async function beginPunch({url, accessToken}) {
  const punch = request(`${url}/punches`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(punch, 'continue');
  return punch;
}
