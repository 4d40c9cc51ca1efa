import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { resumeSession } from '../accounts/sessions';
import type { Context } from '../context';
import { signedOut } from '../refusal';

export const bearerToken = (request: Request) =>
  request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1] ?? '';

/** The caller's uid. Every route that needs a session starts with it. */
export async function authenticate({ pool, spend }: Context, request: Request) {
  const uid = await resumeSession(pool, bearerToken(request));
  if (!uid) throw signedOut();
  await spend('requestsPerAccount', uid);
  return uid;
}

/** An IPv4 address, or the /64 of an IPv6 one, since a subscriber holds all of that. */
export function networkOf({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
