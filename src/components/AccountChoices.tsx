import { useTranslation } from 'react-i18next';
import type { Container, ContainerType } from '../domain/contact/types';
import { useFormats } from '../hooks/useLocale';
import { ChoiceRow, RowGroup, type IconName } from './ui';

export const ACCOUNT_ICONS: Record<ContainerType, IconName> = {
  local: 'phone-portrait-outline',
  cloud: 'cloud-outline',
  exchange: 'briefcase-outline',
};

interface AccountChoicesProps {
  accounts: readonly Container[];
  chosenId?: string;
  onChoose(account: Container): void;
  /** The kind of account, by default. */
  subtitleOf?(account: Container): string;
}

export function AccountChoices({
  accounts,
  chosenId,
  onChoose,
  subtitleOf,
}: AccountChoicesProps) {
  const { t } = useTranslation();
  const format = useFormats();
  return (
    <RowGroup role="radiogroup">
      {accounts.map(account => (
        <ChoiceRow
          key={account.id}
          radio
          checked={account.id === chosenId}
          icon={ACCOUNT_ICONS[account.type]}
          title={format.account(account)}
          subtitle={subtitleOf?.(account) ?? t(`accounts.${account.type}`)}
          onPress={() => onChoose(account)}
        />
      ))}
    </RowGroup>
  );
}
