import { useTranslation } from 'react-i18next';
import { BookNotice } from '../../../components/BookNotice';
import {
  CountTile,
  IconButton,
  Screen,
  Section,
  TileGrid,
  type IconName,
} from '../../../components/ui';
import { RULES } from '../../../domain/matching/types';
import { useScan } from '../../../hooks/useScan';
import type { ScreenProps } from '../../../navigation/routes';
import type { RemovalList } from '../../../store/cleanupState';
import { RULE_ICONS } from './Reasons';
import { ScanStatus } from './ScanStatus';

const REMOVALS: [RemovalList, IconName][] = [
  ['noName', 'help-circle-outline'],
  ['noPhoneOrEmail', 'unlink-outline'],
];

export function CleanupScreen({ navigation }: ScreenProps<'Cleanup'>) {
  const { t } = useTranslation();
  const { current, isScanning, progress, scanAgain } = useScan();
  return (
    <Screen
      scroll
      title={t('cleanup.title')}
      actions={
        <IconButton
          icon="refresh"
          label={t('cleanup.scanAgain')}
          disabled={isScanning}
          onPress={scanAgain}
        />
      }
    >
      <BookNotice />
      {(current || isScanning) && (
        <ScanStatus findings={current} progress={progress} />
      )}
      <Section title={t('cleanup.duplicates')}>
        <TileGrid>
          {RULES.map(list => (
            <CountTile
              key={list}
              icon={RULE_ICONS[list]}
              tone={current?.sets[list].length ? 'warning' : 'neutral'}
              label={t(`cleanup.lists.${list}`)}
              count={current?.sets[list].length}
              onPress={() => navigation.navigate('CleanupSets', { list })}
            />
          ))}
        </TileGrid>
      </Section>
      <Section title={t('cleanup.incomplete')}>
        <TileGrid>
          {REMOVALS.map(([list, icon]) => (
            <CountTile
              key={list}
              icon={icon}
              tone={current?.removable[list].length ? 'info' : 'neutral'}
              label={t(`cleanup.lists.${list}`)}
              count={current?.removable[list].length}
              onPress={() => navigation.navigate('CleanupRemoval', { list })}
            />
          ))}
        </TileGrid>
      </Section>
    </Screen>
  );
}
