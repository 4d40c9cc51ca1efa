import type { Container } from '../../../domain/contact/types';
import type { AccountName, AndroidAccount, AndroidContainer } from './types';

const PHONE_STORAGE = 'local';

// A sync adapter claims to upload unless it says otherwise, and not every messenger does.
const MESSENGER =
  /whatsapp|telegram|securesms|viber|threema|tencent\.mm|naver\.line|facebook|skype|tachyon/;
const EXCHANGE = /exchange|activesync|outlook|\beas\b/i;
const SIM = /\bu?sim\d?\b/i;

export const containerIdOf = ({ type, name }: AccountName) =>
  type === undefined ? PHONE_STORAGE : `${encodeURIComponent(type)}/${name}`;

export function accountOf(containerId: string): AccountName {
  if (containerId === PHONE_STORAGE) return {};
  const [type, ...name] = containerId.split('/');
  return { type: decodeURIComponent(type), name: name.join('/') };
}

export const isReadOnly = ({ type = '', supportsUploading }: AndroidAccount) =>
  supportsUploading === false || MESSENGER.test(type);

export function toContainer(account: AndroidContainer): Container {
  const { type = '', name = '', isDefault } = account;
  const isSim = account.isSim || SIM.test(type);
  const readOnly = isReadOnly(account);
  // Makers give the phone's storage an account type of their own, which nothing syncs.
  const isLocal =
    isSim || (account.supportsUploading === undefined && !readOnly);
  return {
    id: containerIdOf(account),
    name: isSim ? 'SIM' : isLocal ? '' : name,
    type: isLocal ? 'local' : EXCHANGE.test(type) ? 'exchange' : 'cloud',
    readOnly,
    isDefault,
    isSim,
  };
}
