import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountChoices } from '../../../components/AccountChoices';
import { AvatarStack } from '../../../components/AvatarStack';
import {
  Button,
  Notice,
  Row,
  RowGroup,
  Screen,
  Section,
} from '../../../components/ui';
import {
  movableRecords,
  moveTargets,
  planMove,
} from '../../../domain/batches/planMove';
import type { Contact } from '../../../domain/contact/types';
import { useBatch } from '../../../hooks/useBatch';
import { useBook } from '../../../hooks/useCore';
import { useAsk } from '../../../hooks/useFeedback';
import { useFormats } from '../../../hooks/useLocale';
import { KIND_ICONS } from './kindIcons';

interface MoveFormProps {
  contacts: readonly Contact[];
  /** Left out, the user chooses among the accounts that the contacts are in. */
  sourceId?: string;
  onMoved(): void;
}

/** The last screen of a move: the target account and the confirmation. */
export function MoveForm({ contacts, sourceId, onMoved }: MoveFormProps) {
  const { t } = useTranslation();
  const format = useFormats();
  const ask = useAsk();
  const run = useBatch();
  const accounts = useBook(book => book.containers);
  const [chosenSourceId, chooseSource] = useState<string>();
  const [targetId, chooseTarget] = useState<string>();

  const sources = accounts.filter(({ id }) =>
    sourceId === undefined
      ? contacts.some(contact => movableRecords(contact, id).length > 0)
      : id === sourceId,
  );
  const source =
    sources.find(({ id }) => id === chosenSourceId) ?? sources.at(0);
  const targets = source ? moveTargets(accounts, source.id) : [];
  const target = targets.find(({ id }) => id === targetId);
  const count = contacts.length;

  async function move() {
    if (!source || !target) return;
    const confirmed = await ask({
      icon: KIND_ICONS.move,
      title: t('move.confirmTitle', { count }),
      message: t('batch.safeHint'),
      details: (
        <RowGroup>
          <Row
            icon="log-out-outline"
            tone="neutral"
            title={t('move.from')}
            subtitle={format.account(source)}
          />
          <Row
            icon="log-in-outline"
            title={t('move.to')}
            subtitle={format.account(target)}
          />
        </RowGroup>
      ),
      confirm: t('move.confirm'),
    });
    if (confirmed && (await run(planMove(contacts, source.id, target.id))))
      onMoved();
  }

  return (
    <Screen
      scroll
      title={t('tools.move')}
      footer={
        <Button
          label={t('move.action', { count })}
          disabled={!target || count === 0}
          onPress={move}
        />
      }
    >
      <RowGroup>
        <Row
          leading={<AvatarStack cards={contacts} />}
          title={
            count === 1
              ? format.name(contacts[0])
              : t('common.contactCount', { count })
          }
          subtitle={source && format.account(source)}
        />
      </RowGroup>
      {sources.length > 1 && (
        <Section title={t('move.from')}>
          <AccountChoices
            accounts={sources}
            chosenId={source?.id}
            onChoose={({ id }) => chooseSource(id)}
          />
        </Section>
      )}
      {targets.length > 0 ? (
        <>
          <Section title={t('move.to')}>
            <AccountChoices
              accounts={targets}
              chosenId={target?.id}
              onChoose={({ id }) => chooseTarget(id)}
            />
          </Section>
          <Notice
            icon="shield-checkmark"
            tone="accent"
            message={t('move.howItWorks')}
          />
        </>
      ) : (
        <Notice message={t('move.nothingHint')} />
      )}
    </Screen>
  );
}
