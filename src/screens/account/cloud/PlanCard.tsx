import { useTranslation } from 'react-i18next';
import { Badge, Panel, Stack, Text } from '../../../components/ui';
import { makeStyles } from '../../../theme';
import { usePlan } from './usePlan';

/** The one plan: its price as the store words it, or how long it is paid for. */
export function PlanCard({ price }: { price?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { active, badge, hint } = usePlan();
  const offer = price && t('paywall.price', { price });
  const headline = active ? hint : offer;
  return (
    <Panel style={styles.card}>
      <Stack row wrap style={styles.top}>
        <Text preset="label" color="accent">
          {t('paywall.plan')}
        </Text>
        {badge.tone !== 'neutral' && <Badge {...badge} />}
      </Stack>
      {headline ? (
        <Text preset={active ? 'heading' : 'title'}>{headline}</Text>
      ) : (
        <Text color="muted">{t('paywall.loadingPrice')}</Text>
      )}
      {!active && (
        <Text preset="detail" color="secondary">
          {t('paywall.renews')}
        </Text>
      )}
    </Panel>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 2, borderWidth: 2, borderColor: colors.accent },
  top: { justifyContent: 'space-between' },
}));
