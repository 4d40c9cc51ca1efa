import { useTranslation } from 'react-i18next';
import {
  CountTile,
  Row,
  RowGroup,
  Stack,
  TileGrid,
} from '../../../components/ui';
import { useScan } from '../../../hooks/useScan';
import { useRoutes } from '../../../navigation/routes';
import { GUTTER } from '../../../theme';
import { countRemovable, countSets } from './counts';

/** Cleanup's place on the Tools tab. */
export function CleanupSummary() {
  const { t } = useTranslation();
  const routes = useRoutes();
  const { current, isScanning } = useScan();
  const sets = current && countSets(current);
  const removable = current && countRemovable(current);
  const open = () => routes.navigate('Cleanup');
  return (
    <Stack gap={GUTTER}>
      <RowGroup>
        <Row
          icon="sparkles-outline"
          title={t('cleanup.title')}
          subtitle={t(isScanning ? 'cleanup.scanning' : 'cleanup.hint')}
          onPress={open}
        />
      </RowGroup>
      <TileGrid>
        <CountTile
          icon="copy-outline"
          tone={sets ? 'warning' : 'neutral'}
          label={t('cleanup.duplicates')}
          count={sets}
          onPress={open}
        />
        <CountTile
          icon="help-circle-outline"
          tone={removable ? 'info' : 'neutral'}
          label={t('cleanup.incomplete')}
          count={removable}
          onPress={open}
        />
      </TileGrid>
    </Stack>
  );
}
