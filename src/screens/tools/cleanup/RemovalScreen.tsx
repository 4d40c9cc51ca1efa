import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { ContactChecklist } from '../../../components/ContactChecklist';
import { Button, Notice, Screen, Text } from '../../../components/ui';
import { planDelete } from '../../../domain/batches/planDelete';
import { collapseSpaces } from '../../../domain/contact/normalize';
import type { Contact } from '../../../domain/contact/types';
import { otherFields } from '../../../domain/matching/otherFields';
import { useBatch } from '../../../hooks/useBatch';
import { useCore } from '../../../hooks/useCore';
import { useAsk } from '../../../hooks/useFeedback';
import { useFormats } from '../../../hooks/useLocale';
import { useScan } from '../../../hooks/useScan';
import { useSelection } from '../../../hooks/useSelection';
import { describeField, type FieldValue } from '../../../i18n/describeField';
import type { ScreenProps } from '../../../navigation/routes';
import { space } from '../../../theme';
import { NothingFound } from './NothingFound';
import { listed, listNames } from './wording';

const NAMES_IN_SUMMARY = 6;
const NOBODY: Contact[] = [];

/** Tells all that a contact has besides what its row calls it. */
function useExtras() {
  const { t } = useTranslation();
  const format = useFormats();
  const core = useCore();
  const favorites = useStore(core.favorites);
  const groups = useStore(core.groups);
  return useMemo(() => {
    const starred = new Set(favorites.map(star => star.contactId));
    const grouped = new Set(
      groups.flatMap(group => group.members.map(one => one.contactId)),
    );
    function inWords({ field, text, ltr }: FieldValue) {
      const name = t(`fields.${field}`);
      const value = ltr
        ? format.ltr(text)
        : format.inline(collapseSpaces(text));
      return text ? t('removal.value', { name, value }) : name;
    }
    return (contact: Contact): string[] => [
      ...otherFields(contact)
        .flatMap(field => describeField(field, contact, format))
        .map(inWords),
      ...(starred.has(contact.id) ? [t('removal.favorite')] : []),
      ...(grouped.has(contact.id) ? [t('removal.inGroup')] : []),
    ];
  }, [favorites, format, groups, t]);
}

/** "No name", or "No phone and no email". */
export function RemovalScreen({ route }: ScreenProps<'CleanupRemoval'>) {
  const { list } = route.params;
  const { t } = useTranslation();
  const format = useFormats();
  const ask = useAsk();
  const run = useBatch();
  const extrasOf = useExtras();
  const { last, current, isScanning } = useScan();
  const selection = useSelection();
  const isBare = (contact: Contact) => extrasOf(contact).length === 0;

  // Only once: a card that arrives later was not there to be looked at.
  const [isPreselected, setPreselected] = useState(false);
  if (current && !isPreselected) {
    setPreselected(true);
    selection.setMany(
      current.removable[list].filter(isBare).map(({ id }) => id),
      true,
    );
  }
  const contacts = (isPreselected && last?.removable[list]) || NOBODY;
  const selected = contacts.filter(({ id }) => selection.keys.has(id));

  async function deleteSelected() {
    const unnamed = selected.length - NAMES_IN_SUMMARY;
    const fuller = selected.filter(contact => !isBare(contact)).length;
    const readOnly = selected.flatMap(({ records }) =>
      records.filter(record => record.readOnly),
    ).length;
    const confirmed = await ask({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('removal.confirmTitle', { count: selected.length }),
      message: t('cleanup.safety'),
      details: (
        <>
          <Text preset="item">
            {listNames(selected.slice(0, NAMES_IN_SUMMARY), format)}
          </Text>
          {unnamed > 0 && (
            <Text color="muted">
              {t('cleanup.moreContacts', { count: unnamed })}
            </Text>
          )}
          {fuller > 0 && (
            <Notice
              tone="warning"
              message={t('removal.holdMore', { count: fuller })}
            />
          )}
          {readOnly > 0 && (
            <Notice message={t('removal.readOnly', { count: readOnly })} />
          )}
        </>
      ),
      confirm: t('common.delete'),
    });
    if (confirmed) await run(planDelete(selected));
  }

  return (
    <Screen
      title={t(`cleanup.lists.${list}`)}
      footer={
        contacts.length > 0 && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('removal.deleteSelected')}
            disabled={selected.length === 0 || !current}
            onPress={deleteSelected}
          />
        )
      }
    >
      {contacts.length === 0 ? (
        <NothingFound isScanning={isScanning} />
      ) : (
        <ContactChecklist
          cards={contacts}
          selection={{
            ...selection,
            keys: new Set(selected.map(({ id }) => id)),
          }}
          header={
            <Text preset="detail" color="muted" style={styles.intro}>
              {t('removal.intro')}
            </Text>
          }
          subtitleOf={contact =>
            isBare(contact) ? (
              t('removal.nothingElse')
            ) : (
              <Text preset="detail" color="warning" numberOfLines={3}>
                {listed(extrasOf(contact))}
              </Text>
            )
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
