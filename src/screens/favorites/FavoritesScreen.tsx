import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { BookNotice } from '../../components/BookNotice';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  Sheet,
  Skeleton,
  Text,
} from '../../components/ui';
import type { Contact } from '../../domain/contact/types';
import { useCore, useSetting } from '../../hooks/useCore';
import { useFavoritePeople } from '../../hooks/useFavoritePeople';
import { useAttempt } from '../../hooks/useFeedback';
import { useFormats } from '../../hooks/useLocale';
import { useRoutes } from '../../navigation/routes';
import { GUTTER, space } from '../../theme';
import { reorderFavorites } from '../../usecases/favorites/stars';
import { FavoriteCard, LIFT_DELAY_MS, MOVES, type Move } from './FavoriteCard';
import { FavoriteOptions } from './FavoriteOptions';
import { SystemStarsOffer } from './SystemStarsOffer';
import { useFewAtATime } from './useFewAtATime';

export function FavoritesScreen() {
  const { t } = useTranslation();
  const core = useCore();
  const format = useFormats();
  const routes = useRoutes();
  const attempt = useAttempt();
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const { people, ids, waiting } = useFavoritePeople();
  const drawn = useFewAtATime(people);
  const systemStarsOffered = useSetting('systemStarsOffered');
  const [optionsId, setOptionsId] = useState<string>();
  const opened = people.find(contact => contact.id === optionsId);
  const { haptics } = core.services;
  const add = () => routes.navigate('AddFavorites');
  const closeOptions = () => setOptionsId(undefined);

  const move = useCallback(
    (contact: Contact, direction: Move) =>
      attempt(async () => {
        const to = ids.indexOf(contact.id) + MOVES[direction];
        if (ids[to] === undefined) return;
        const others = ids.filter(id => id !== contact.id);
        await reorderFavorites(core, [
          ...others.slice(0, to),
          contact.id,
          ...others.slice(to),
        ]);
        haptics.play('tick');
        AccessibilityInfo.announceForAccessibility(
          t('favorites.moved', { place: to + 1, total: ids.length }),
        );
      }),
    [attempt, core, haptics, ids, t],
  );

  const renderCard = useCallback(
    ({ item }: { item: Contact }) => (
      <FavoriteCard contact={item} onMove={move} onOptions={setOptionsId} />
    ),
    [move],
  );

  return (
    <Screen
      title={t('tabs.Favorites')}
      actions={
        <IconButton
          icon="add"
          variant="soft"
          label={t('favorites.add')}
          onPress={add}
        />
      }
    >
      <Animated.ScrollView
        ref={scrollView}
        contentContainerStyle={styles.content}
      >
        <BookNotice />
        {!systemStarsOffered && <SystemStarsOffer starredIds={ids} />}
        {waiting ? (
          <View style={styles.unpadded}>
            <Skeleton rows={4} />
          </View>
        ) : people.length === 0 ? (
          <EmptyState
            icon="star"
            title={t('favorites.empty')}
            message={t('favorites.emptyHint')}
          >
            <Button icon="add" label={t('favorites.choose')} onPress={add} />
          </EmptyState>
        ) : (
          <Sortable.Grid
            data={drawn}
            renderItem={renderCard}
            scrollableRef={scrollView}
            rowGap={GUTTER}
            dragActivationDelay={LIFT_DELAY_MS}
            activeItemScale={1.03}
            inactiveItemOpacity={0.7}
            enableActiveItemSnap={false}
            overDrag="vertical"
            onDragStart={() => haptics.play('lift')}
            onOrderChange={() => haptics.play('tick')}
            onDragEnd={({ indexToKey }) =>
              attempt(() => reorderFavorites(core, indexToKey))
            }
          />
        )}
        {people.length > 1 && (
          <Text preset="detail" color="muted" align="center">
            {t('favorites.reorderHint')}
          </Text>
        )}
        {people.length > 0 && (
          <Button
            variant="plain"
            icon="add"
            label={t('favorites.addMore')}
            onPress={add}
          />
        )}
      </Animated.ScrollView>
      <Sheet
        visible={opened !== undefined}
        onClose={closeOptions}
        title={opened ? format.name(opened) : ''}
      >
        {opened && (
          <FavoriteOptions
            contact={opened}
            isFirst={opened === people[0]}
            isLast={opened === people.at(-1)}
            onMove={move}
            onUnstar={closeOptions}
          />
        )}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: GUTTER,
    padding: space.md,
    paddingTop: space.xs,
  },
  unpadded: { marginHorizontal: -space.md },
});
