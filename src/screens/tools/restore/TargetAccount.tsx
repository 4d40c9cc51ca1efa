import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ACCOUNT_ICONS,
  AccountChoices,
} from '../../../components/AccountChoices';
import {
  ChoiceRow,
  Notice,
  Row,
  RowGroup,
  Sheet,
} from '../../../components/ui';
import { indexBy } from '../../../domain/matching/collections';
import { holdsWholeCards } from '../../../domain/merging/choosePrimary';
import { createAccountFinder } from '../../../domain/restore/accounts';
import { useFormats } from '../../../hooks/useLocale';
import type { RestoreReview } from '../../../hooks/useRestoreReview';

/** Where the new contacts go, and the choice of one account for all. */
export function TargetAccount({ review }: { review: RestoreReview }) {
  const { t } = useTranslation();
  const format = useFormats();
  const [isChoosing, setChoosing] = useState(false);
  const { choices, work } = review;
  const { containers } = review.preview;

  const targets = useMemo(() => {
    const accountFor = createAccountFinder(containers, choices);
    return [...indexBy(work.added, card => [accountFor(card.accounts)])];
  }, [choices, containers, work]);
  const only = targets.length === 1 ? targets[0][0] : undefined;
  if (targets.length === 0) return null;
  if (targets.length === 1 && !only) {
    return <Notice tone="danger" message={t('problems.restoreNoAccount')} />;
  }

  const shares = targets.map(([account, cards]) =>
    t('restore.accountShare', {
      account: format.inline(format.account(account)),
      number: format.number(cards.length),
    }),
  );
  const namesAccounts = work.added.some(card => card.accounts);
  function choose(containerId?: string) {
    review.chooseAccount(containerId);
    setChoosing(false);
  }

  return (
    <>
      {containers
        .filter(({ id }) => choices.refused.has(id))
        .map(account => (
          <Notice
            key={account.id}
            tone="warning"
            title={t('restore.accountRefused', {
              account: format.inline(format.account(account)),
            })}
            message={t('restore.accountRefusedHint')}
          />
        ))}
      <RowGroup>
        <Row
          icon={only ? ACCOUNT_ICONS[only.type] : 'albums-outline'}
          title={t('restore.saveTo')}
          subtitle={only ? format.account(only) : shares.join(' · ')}
          onPress={() => setChoosing(true)}
        />
      </RowGroup>
      <Sheet
        visible={isChoosing}
        title={t('restore.saveTo')}
        onClose={() => setChoosing(false)}
      >
        {namesAccounts && (
          <RowGroup role="radiogroup">
            <ChoiceRow
              radio
              checked={choices.containerId === undefined}
              icon="albums-outline"
              title={t('restore.originalAccounts')}
              subtitle={t('restore.originalAccountsHint')}
              onPress={() => choose()}
            />
          </RowGroup>
        )}
        <AccountChoices
          accounts={containers.filter(holdsWholeCards)}
          chosenId={namesAccounts ? choices.containerId : only?.id}
          onChoose={({ id }) => choose(id)}
        />
      </Sheet>
    </>
  );
}
