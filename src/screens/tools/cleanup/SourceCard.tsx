import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import {
  Button,
  ChoiceRow,
  panelLook,
  Row,
  Stack,
  Text,
  type RowProps,
} from '../../../components/ui';
import { displayName } from '../../../domain/contact/names';
import type { Contact } from '../../../domain/contact/types';
import { useBook } from '../../../hooks/useCore';
import { useFormats } from '../../../hooks/useLocale';
import { describeField } from '../../../i18n/describeField';
import { makeStyles, space } from '../../../theme';
import { listAccounts } from './wording';

const TELLING_FIELDS = ['company', 'birthday', 'phones', 'emails'] as const;
const MOST_VALUES = 5;

interface SourceCardProps {
  contact: Contact;
  /** What the merged contact's values call this card. */
  number: number;
  isPrimary: boolean;
  isLeftOut: boolean;
  canBePrimary: boolean;
  onChoose(): void;
  onToggle(): void;
}

/** One card of a set, with the values that tell people apart. */
export function SourceCard(props: SourceCardProps) {
  const { contact, number, isPrimary, isLeftOut } = props;
  const { t } = useTranslation();
  const format = useFormats();
  const styles = useStyles();
  const containers = useBook(book => book.containers);

  const row: RowProps = {
    leading: <Avatar card={contact} />,
    title: (
      <Text preset="item" color={isLeftOut ? 'muted' : 'text'}>
        {format.name(contact)}
      </Text>
    ),
    subtitle: isLeftOut
      ? t('mergePreview.leftOut')
      : TELLING_FIELDS.flatMap(field => describeField(field, contact, format))
          .filter(({ text }) => text !== displayName(contact))
          .slice(0, MOST_VALUES)
          .map(({ text, ltr }, index) => (
            <Text key={index} preset="detail" color="muted">
              {ltr ? format.ltr(text) : text}
            </Text>
          )),
  };
  return (
    <View
      style={[
        styles.card,
        isPrimary && styles.primary,
        isLeftOut && styles.leftOut,
      ]}
    >
      {props.canBePrimary ? (
        <ChoiceRow
          {...row}
          radio
          checked={isPrimary}
          onPress={props.onChoose}
        />
      ) : (
        <Row {...row} />
      )}
      <Stack row wrap gap={0} style={styles.foot}>
        <Text preset="caption" color="secondary" style={styles.origin}>
          {t('mergePreview.card', {
            number,
            account: listAccounts(contact.records, containers, format),
          })}
        </Text>
        <Button
          compact
          variant="plain"
          label={t(
            isLeftOut ? 'mergePreview.include' : 'mergePreview.leaveOut',
          )}
          aria-label={t(
            isLeftOut
              ? 'mergePreview.includeCard'
              : 'mergePreview.leaveOutCard',
            { number },
          )}
          onPress={props.onToggle}
        />
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  card: { ...panelLook(theme), marginBottom: space.sm },
  primary: { borderColor: theme.colors.accent },
  leftOut: {
    borderStyle: 'dashed',
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.background,
  },
  foot: {
    justifyContent: 'space-between',
    borderTopWidth: 1,
    borderColor: theme.colors.border,
  },
  origin: { flexShrink: 1, paddingStart: space.md, paddingVertical: space.xs },
}));
