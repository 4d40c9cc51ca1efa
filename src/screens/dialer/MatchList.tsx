import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ContactRow } from '../../components/ContactRow';
import { FavoriteMark } from '../../components/FavoriteMark';
import {
  Deferred,
  IconBadge,
  IconButton,
  List,
  Skeleton,
  Text,
} from '../../components/ui';
import type { Contact } from '../../domain/contact/types';
import { targetFor } from '../../domain/links/targets';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useContactActions } from '../../hooks/useContactActions';
import type { RowMatch, Search } from '../../hooks/useContactSearch';
import { useListFromTop } from '../../hooks/useListFromTop';
import { useFormats } from '../../hooks/useLocale';
import { useFavorite } from '../../hooks/useStar';
import { useRoutes } from '../../navigation/routes';
import { CONTACT_ROW_HEIGHT, space } from '../../theme';

// Each key redraws the matches, and few people scroll them.
const DRAW_DISTANCE = 64;
const MATCHES_AT_A_TIME = 100;

interface MatchRowProps {
  contact: Contact;
  match?: RowMatch;
  onCall(number: string): void;
}

function MatchRow({ contact, match, onCall }: MatchRowProps) {
  const { t } = useTranslation();
  const format = useFormats();
  const routes = useRoutes();
  const favorite = useFavorite(contact);
  const number =
    contact.phones.find(phone => phone.number === match?.detail?.text)
      ?.number ?? targetFor(contact, 'call', favorite?.choices)?.value;
  return (
    <ContactRow
      card={contact}
      match={match}
      subtitle={
        number && (
          <Text preset="detail" color="muted" numberOfLines={1}>
            {format.ltr(number)}
          </Text>
        )
      }
      trailing={favorite ? <FavoriteMark /> : null}
      onPress={() =>
        routes.navigate('ContactDetail', { contactId: contact.id })
      }
      beside={
        number !== undefined && (
          <IconButton
            icon="call-outline"
            variant="soft"
            label={t('actions.named.call', { name: format.name(contact) })}
            onPress={() => onCall(number)}
            style={styles.call}
          />
        )
      }
    />
  );
}

function Hint({ isIdle }: { isIdle: boolean }) {
  const { t } = useTranslation();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.hint}>
      <IconBadge
        size={48}
        name={isIdle ? 'keypad-outline' : 'person-outline'}
        tone={isIdle ? 'accent' : 'neutral'}
      />
      <View>
        <Text preset="strong" align="center">
          {t(isIdle ? 'dialer.hint' : 'dialer.noMatches')}
        </Text>
        <Text preset="detail" color="muted" align="center">
          {t(isIdle ? 'dialer.example' : 'dialer.noMatchesHint')}
        </Text>
      </View>
    </ScrollView>
  );
}

export const MatchList = memo(function MatchList({
  matches: { results, matchOf, status, query },
}: {
  matches: Search<Contact>;
}) {
  const { t } = useTranslation();
  const { start } = useContactActions();
  const list = useListFromTop<Contact>(query);
  const [limit, setLimit] = useState(MATCHES_AT_A_TIME);
  const shown = useMemo(() => results.slice(0, limit), [results, limit]);
  useAnnouncement(
    status === 'done' && t('common.contactCount', { count: results.length }),
  );
  return (
    <View style={styles.fill}>
      {/* The list is there even when empty, so that the first key need not build it. */}
      <List
        ref={list}
        drawDistance={DRAW_DISTANCE}
        data={shown}
        onEndReached={() => setLimit(shown.length + MATCHES_AT_A_TIME)}
        renderItem={({ item }) => (
          // The first key makes a screenful of rows, which would hold up the second.
          <View style={styles.match}>
            <Deferred>
              <MatchRow
                contact={item}
                match={matchOf(item)}
                onCall={number => start('call', number)}
              />
            </Deferred>
          </View>
        )}
      />
      {results.length === 0 && (
        <View style={StyleSheet.absoluteFill}>
          {status === 'indexing' ? (
            <Skeleton rows={3} />
          ) : (
            <Hint isIdle={status === 'idle'} />
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  match: { minHeight: CONTACT_ROW_HEIGHT },
  call: { marginHorizontal: space.sm },
  hint: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});
