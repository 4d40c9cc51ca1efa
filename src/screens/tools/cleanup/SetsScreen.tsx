import { useTranslation } from 'react-i18next';
import { ContactRow } from '../../../components/ContactRow';
import {
  List,
  panelLook,
  Screen,
  Stack,
  Text,
  Touchable,
} from '../../../components/ui';
import type { ReviewItem } from '../../../domain/matching/types';
import { useScan } from '../../../hooks/useScan';
import type { ScreenProps } from '../../../navigation/routes';
import type { BookState } from '../../../store/bookStore';
import { GUTTER, makeStyles, space } from '../../../theme';
import { contactsIn } from '../../../usecases/cleanup/scanBook';
import { NothingFound } from './NothingFound';
import { Reasons } from './Reasons';

const CARDS_SHOWN = 4;

interface SetCardProps {
  item: ReviewItem;
  book: BookState;
  onPress(): void;
}

function SetCard({ item, book, onPress }: SetCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = item.contactIds.length - CARDS_SHOWN;
  return (
    <Touchable onPress={onPress} style={styles.card}>
      {contactsIn(book, item.contactIds.slice(0, CARDS_SHOWN)).map(
        (contact, index) => (
          <ContactRow key={index} card={contact} style={styles.contact} />
        ),
      )}
      {count > 0 && (
        <Text preset="label" color="muted" style={styles.more}>
          {t('cleanup.moreContacts', { count })}
        </Text>
      )}
      <Stack style={styles.reasons}>
        <Reasons evidence={item.evidence} doubts={item.doubts} />
      </Stack>
    </Touchable>
  );
}

/** The sets of one section, the clear ones first. */
export function SetsScreen({ navigation, route }: ScreenProps<'CleanupSets'>) {
  const { list } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { last, isScanning } = useScan();
  return (
    <Screen title={t(`cleanup.lists.${list}`)}>
      {last && last.sets[list].length > 0 ? (
        <List
          data={last.sets[list]}
          keyExtractor={item => item.id}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Text preset="detail" color="muted" style={styles.intro}>
              {isScanning
                ? t('cleanup.scanning')
                : t('cleanup.setsIntro', { count: last.sets[list].length })}
            </Text>
          }
          renderItem={({ item }) => (
            <SetCard
              item={item}
              book={last.book}
              onPress={() =>
                navigation.navigate('MergePreview', { list, itemId: item.id })
              }
            />
          )}
        />
      ) : (
        <NothingFound isScanning={isScanning} />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(theme => ({
  list: { paddingHorizontal: space.md, paddingBottom: space.md },
  intro: { paddingHorizontal: space.xs, paddingBottom: GUTTER },
  card: { ...panelLook(theme), paddingTop: space.sm, marginBottom: GUTTER },
  contact: { paddingVertical: space.xs },
  more: { paddingHorizontal: space.md, paddingVertical: space.xs },
  reasons: {
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: GUTTER,
    borderTopWidth: 1,
    borderColor: theme.colors.border,
  },
}));
