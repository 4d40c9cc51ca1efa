import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Avatar } from '../../components/Avatar';
import { BirthdayBadge } from '../../components/BirthdayBadge';
import { TintedPanel } from '../../components/TintedPanel';
import { IconButton, Stack, Text, Touchable } from '../../components/ui';
import { displayName } from '../../domain/contact/names';
import type { Contact } from '../../domain/contact/types';
import { targetFor } from '../../domain/links/targets';
import { useFormats } from '../../hooks/useLocale';
import { useFavorite } from '../../hooks/useStar';
import { useRoutes } from '../../navigation/routes';
import { GUTTER, makeStyles, radius, space } from '../../theme';

export const LIFT_DELAY_MS = 300;

// A press that is held long enough to lift the card must not also place a call.
const HOLD_LIFTS = { delayLongPress: LIFT_DELAY_MS, onLongPress: () => {} };

export const MOVES = { moveUp: -1, moveDown: 1 } as const;

export type Move = keyof typeof MOVES;

interface FavoriteCardProps {
  contact: Contact;
  onMove(contact: Contact, move: Move): void;
  onOptions(contactId: string): void;
}

export const FavoriteCard = memo(
  ({ contact, onMove, onOptions }: FavoriteCardProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const format = useFormats();
    const routes = useRoutes();
    const choices = useFavorite(contact)?.choices;
    const name = format.name(contact);
    const target =
      targetFor(contact, 'call', choices) ??
      targetFor(contact, 'email', choices);

    return (
      <TintedPanel
        testID="favorite"
        name={displayName(contact)}
        style={styles.card}
      >
        <Stack row gap={0}>
          <Touchable
            {...HOLD_LIFTS}
            style={styles.person}
            onPress={() =>
              routes.navigate('ContactDetail', { contactId: contact.id })
            }
            accessibilityActions={(Object.keys(MOVES) as Move[]).map(move => ({
              name: move,
              label: t(`favorites.${move}`),
            }))}
            onAccessibilityAction={event =>
              onMove(contact, event.nativeEvent.actionName as Move)
            }
          >
            <View style={styles.ring}>
              <Avatar card={contact} size={56} />
            </View>
            <Stack fill gap={2}>
              <Text preset="strong" numberOfLines={2} style={styles.name}>
                {name}
              </Text>
              <Stack row wrap gap={0} style={styles.target}>
                <Text preset="detail" color="secondary" numberOfLines={2}>
                  {target
                    ? format.ltr(target.value)
                    : t('favorites.unreachable')}
                </Text>
                {target && target.label !== '' && (
                  <Text preset="detail" color="muted" numberOfLines={1}>
                    {format.label(target.label)}
                  </Text>
                )}
              </Stack>
              <BirthdayBadge card={contact} />
            </Stack>
          </Touchable>
          <IconButton
            {...HOLD_LIFTS}
            icon="ellipsis-vertical"
            color="muted"
            label={t('favorites.options', { name })}
            onPress={() => onOptions(contact.id)}
            style={styles.options}
          />
        </Stack>
        <ActionBar {...HOLD_LIFTS} card={contact} choices={choices} />
      </TintedPanel>
    );
  },
);

const useStyles = makeStyles(theme => ({
  card: { gap: GUTTER, padding: GUTTER },
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GUTTER },
  ring: {
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: theme.colors.background,
  },
  target: { columnGap: space.sm },
  name: { paddingEnd: space.xl },
  options: { position: 'absolute', top: -space.xs, end: -space.sm },
}));
