import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ACCOUNT_ICONS,
  AccountChoices,
} from '../../../components/AccountChoices';
import { Row, RowGroup, Section, Sheet } from '../../../components/ui';
import type { Container } from '../../../domain/contact/types';
import { useFormats } from '../../../hooks/useLocale';

interface AccountFieldProps {
  accounts: readonly Container[];
  chosen: Container;
  onChoose(account: Container): void;
}

/** Where a new contact goes. */
export function AccountField({
  accounts,
  chosen,
  onChoose,
}: AccountFieldProps) {
  const { t } = useTranslation();
  const format = useFormats();
  const [open, setOpen] = useState(false);
  return (
    <Section title={t('edit.saveTo')}>
      <RowGroup>
        <Row
          icon={ACCOUNT_ICONS[chosen.type]}
          title={format.account(chosen)}
          subtitle={t(`accounts.${chosen.type}`)}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      <Sheet
        visible={open}
        onClose={() => setOpen(false)}
        title={t('edit.saveTo')}
      >
        <AccountChoices
          accounts={accounts}
          chosenId={chosen.id}
          onChoose={account => {
            onChoose(account);
            setOpen(false);
          }}
        />
      </Sheet>
    </Section>
  );
}
