import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  CountTile,
  Notice,
  Row,
  RowGroup,
  Screen,
  Section,
  SwitchRow,
  Text,
  TileGrid,
} from '../../../components/ui';
import type { RestoreReview } from '../../../hooks/useRestoreReview';
import { space } from '../../../theme';
import { MainButton } from './MainButton';
import type { Listed, Part, Parts } from './parts';
import { PersonDetails } from './PersonDetails';
import { PersonRow } from './PersonRow';
import { SourceHeader } from './SourceHeader';
import { TargetAccount } from './TargetAccount';
import { TickAll } from './TickAll';
import { Warnings } from './Warnings';

const TILES = [
  { part: 'missing', icon: 'person-add-outline', tone: 'accent' },
  { part: 'present', icon: 'checkmark-done-outline', tone: 'info' },
  { part: 'doubtful', icon: 'help-outline', tone: 'warning' },
  { part: 'remarks', icon: 'reader-outline', tone: 'neutral' },
] as const;

const NAMED_AT_FIRST = 3;

interface OverviewProps {
  review: RestoreReview;
  parts: Parts;
  onOpen(part: Part): void;
}

export function Overview({ review, parts, onOpen }: OverviewProps) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Listed>();
  const { purpose } = review.source;
  const { added, replaced, marked } = review.work;
  const markedCount = [added, replaced, marked].reduce(
    (sum, people) => sum + people.filter(({ marks }) => marks).length,
    0,
  );
  const isGroup = purpose === 'group';

  function firstRows(part: Part) {
    const people = parts[part];
    const rows = people
      .slice(0, NAMED_AT_FIRST)
      .map(person => (
        <PersonRow
          key={person.entry.position}
          {...{ review, part, person }}
          onOpen={setOpened}
        />
      ));
    const seeAll = people.length > rows.length && (
      <Row
        key="all"
        title={t('restore.seeAll', { count: people.length })}
        onPress={() => onOpen(part)}
      />
    );
    return [...rows, seeAll];
  }

  return (
    <Screen
      scroll
      title={t(`restore.titles.${purpose}`)}
      footer={<MainButton review={review} />}
    >
      <SourceHeader source={review.source} file={review.file} />
      <Warnings file={review.file} />
      <TileGrid>
        {TILES.map(({ part, ...look }) => (
          <CountTile
            key={part}
            {...look}
            label={t(`restore.parts.${part}`)}
            count={parts[part].length}
            onPress={parts[part].length > 0 ? () => onOpen(part) : undefined}
          />
        ))}
      </TileGrid>
      {parts.missing.length + parts.doubtful.length === 0 && (
        <Notice tone="accent" title={t('restore.nobodyMissing')} />
      )}
      <TargetAccount review={review} />
      {parts.doubtful.length > 0 && (
        <Section
          title={t('restore.parts.doubtful')}
          hint={t('restore.hints.doubtful')}
          aside={<TickAll people={parts.doubtful} skipping={review.skipping} />}
        >
          <RowGroup>{firstRows('doubtful')}</RowGroup>
        </Section>
      )}
      {parts.differing.length > 0 && (
        <Section title={t('restore.parts.differing')}>
          <RowGroup>
            <SwitchRow
              icon="swap-horizontal-outline"
              title={t('restore.replace')}
              subtitle={t('restore.replaceHint')}
              value={review.choices.replace}
              onChange={review.setReplace}
            />
            {firstRows('differing')}
          </RowGroup>
        </Section>
      )}
      {markedCount > 0 && (
        <Notice
          tone="neutral"
          icon={isGroup ? 'people' : 'star'}
          message={t(isGroup ? 'restore.joining' : 'restore.marks', {
            count: markedCount,
          })}
        />
      )}
      {markedCount + added.length + replaced.length > 0 && (
        <Text preset="detail" color="muted" style={styles.hint}>
          {t('batch.safeHint')}
        </Text>
      )}
      <PersonDetails person={opened} onClose={() => setOpened(undefined)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: space.xs } });
