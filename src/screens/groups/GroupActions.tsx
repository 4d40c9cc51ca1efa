import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Sheet, Stack } from '../../components/ui';
import type { Contact } from '../../domain/contact/types';
import type { Channel } from '../../domain/links/groupMessage';
import { useCore } from '../../hooks/useCore';
import { useAttempt } from '../../hooks/useFeedback';
import {
  prepareGroupMessage,
  type GroupMessage,
} from '../../usecases/groups/messageGroup';
import { shareCards } from '../../usecases/vcardFiles/shareCards';
import { ComposeSteps } from './ComposeSteps';

export function GroupActions({
  name,
  people,
}: {
  name: string;
  people: readonly Contact[];
}) {
  const { t } = useTranslation();
  const core = useCore();
  const attempt = useAttempt();
  const [message, setMessage] = useState<GroupMessage>();
  const [sharing, setSharing] = useState(false);
  const close = () => setMessage(undefined);

  const start = (channel: Channel) =>
    attempt(async () => {
      const prepared = await prepareGroupMessage(core, people, channel);
      const nothingToTell =
        channel === 'text' &&
        prepared.parts.length === 1 &&
        prepared.skipped.length === 0;
      if (nothingToTell) await prepared.compose(0);
      else setMessage(prepared);
    });

  async function share() {
    setSharing(true);
    await attempt(() =>
      shareCards(core, { title: name, groupName: name, contacts: people }),
    );
    setSharing(false);
  }

  return (
    <Stack row wrap>
      <Button
        icon="chatbubble"
        label={t('groups.text')}
        style={styles.main}
        onPress={() => start('text')}
      />
      <Button
        compact
        icon="mail"
        variant="soft"
        label={t('groups.email')}
        style={styles.other}
        onPress={() => start('email')}
      />
      <Button
        compact
        icon="share-outline"
        variant="soft"
        label={t('groups.share')}
        style={styles.other}
        busy={sharing}
        onPress={share}
      />
      <Sheet
        visible={message !== undefined}
        onClose={close}
        title={t(`groups.${message?.channel ?? 'text'}`)}
        subtitle={t('compose.recipientCount', {
          count: message?.parts.flat().length ?? 0,
        })}
      >
        {message && (
          <ComposeSteps
            key={message.channel}
            message={message}
            onDone={close}
          />
        )}
      </Sheet>
    </Stack>
  );
}

const styles = StyleSheet.create({
  main: { width: '100%' },
  other: { flexGrow: 1 },
});
