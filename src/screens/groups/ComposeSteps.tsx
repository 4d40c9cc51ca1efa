import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactRow } from '../../components/ContactRow';
import {
  Button,
  Row,
  RowGroup,
  Section,
  SegmentedControl,
  Text,
} from '../../components/ui';
import { MAX_RECIPIENTS } from '../../domain/links/groupMessage';
import { useAttempt } from '../../hooks/useFeedback';
import { useFormats } from '../../hooks/useLocale';
import type { GroupMessage } from '../../usecases/groups/messageGroup';

const SKIPPED_AT_ONCE = 20;
const FIELDS = ['bcc', 'to'] as const;

function SkippedMembers({
  message: { skipped, channel },
}: {
  message: GroupMessage;
}) {
  const { t } = useTranslation();
  const format = useFormats();
  const [shown, setShown] = useState(SKIPPED_AT_ONCE);
  return (
    <Section title={t('compose.skipped', { count: skipped.length })}>
      <RowGroup>
        {skipped.slice(0, shown).map(({ member, sharesWith }) => (
          <ContactRow
            key={member.id}
            card={member}
            subtitle={
              sharesWith
                ? t(`compose.shares.${channel}`, {
                    name: format.name(sharesWith),
                  })
                : t(`compose.lacks.${channel}`)
            }
          />
        ))}
        {skipped.length > shown && (
          <Button
            variant="plain"
            label={t('common.showMore')}
            onPress={() => setShown(shown * 2)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

/** Opens a group's message in the composer, a part at a time, and names who is left out. */
export function ComposeSteps({
  message,
  onDone,
}: {
  message: GroupMessage;
  onDone(): void;
}) {
  const { channel, parts, skipped } = message;
  const { t } = useTranslation();
  const format = useFormats();
  const attempt = useAttempt();
  const [field, setField] = useState<(typeof FIELDS)[number]>('bcc');
  const [opened, setOpened] = useState<number[]>([]);
  const next = parts.findIndex((_, part) => !opened.includes(part));
  const total = parts.length;

  const compose = (part: number) =>
    attempt(async () => {
      await message.compose(part, field);
      if (total === 1) onDone();
      else setOpened([...opened, part]);
    });

  return (
    <>
      {channel === 'email' && total > 0 && (
        <>
          <SegmentedControl
            label={t('compose.recipients')}
            value={field}
            options={FIELDS.map(value => ({
              value,
              label: t(`compose.${value}`),
            }))}
            onChange={setField}
          />
          <Text preset="detail" color="muted">
            {t(`compose.${field}Hint`)}
          </Text>
        </>
      )}
      {next === -1 ? (
        <Button
          variant="secondary"
          label={t('common.done')}
          onPress={() => onDone()}
        />
      ) : (
        <Button
          label={
            total === 1
              ? t(`compose.open.${channel}`)
              : t('compose.openPart', { part: next + 1, total })
          }
          onPress={() => compose(next)}
        />
      )}
      {total > 1 && (
        <Section title={t('compose.split', { most: MAX_RECIPIENTS })}>
          <RowGroup>
            {parts.map((part, index) => (
              <Row
                key={index}
                icon={
                  opened.includes(index) ? 'checkmark' : 'paper-plane-outline'
                }
                tone={opened.includes(index) ? 'accent' : 'neutral'}
                title={t('common.progress', { done: index + 1, total })}
                subtitle={
                  opened.includes(index)
                    ? t('compose.opened')
                    : `${format.name(part[0].member)} – ${format.name(part[part.length - 1].member)}`
                }
                onPress={() => compose(index)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {skipped.length > 0 && <SkippedMembers message={message} />}
    </>
  );
}
