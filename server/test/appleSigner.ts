import { execFileSync } from 'node:child_process';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SignJWT } from 'jose';

// The extensions by which Apple's library knows its intermediate and leaf certificates.
const CHAIN = {
  root: '',
  intermediate:
    '-CA root.crt -CAkey root.key -addext 1.2.840.113635.100.6.2.1=DER:0500',
  leaf: '-CA intermediate.crt -CAkey intermediate.key -addext 1.2.840.113635.100.6.11.1=DER:0500',
};

/** Signs as the App Store does, under a root of its own. Needs OpenSSL 3. */
export function createAppleSigner() {
  const cwd = mkdtempSync(path.join(tmpdir(), 'tidykin-chain-'));
  const read = name => readFileSync(path.join(cwd, name));
  const certificates = Object.entries(CHAIN).map(([name, more]) => {
    const command = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -noenc -subj /CN=${name} -keyout ${name}.key -out ${name}.crt ${more}`;
    execFileSync('openssl', command.trim().split(' '), { cwd, stdio: 'pipe' });
    return new X509Certificate(read(`${name}.crt`)).raw;
  });
  const key = createPrivateKey(read('leaf.key'));
  rmSync(cwd, { recursive: true });

  const x5c = certificates.map(der => der.toString('base64')).reverse();
  return {
    root: certificates[0],
    sign: payload =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(key),
  };
}
