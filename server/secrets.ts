import { hash, randomBytes } from 'node:crypto';

export const sha256 = (data: string | Buffer) => hash('sha256', data, 'buffer');

export const randomToken = () => randomBytes(32).toString('base64url');
