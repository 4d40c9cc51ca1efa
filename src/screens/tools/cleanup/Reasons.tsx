import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Icon,
  MarkedText,
  Stack,
  Text,
  type IconName,
} from '../../../components/ui';
import {
  RULES,
  type Evidence,
  type ReviewItem,
  type Rule,
} from '../../../domain/matching/types';
import { space } from '../../../theme';

export const RULE_ICONS: Record<Rule, IconName> = {
  name: 'people-outline',
  similarName: 'text-outline',
  phone: 'call-outline',
  email: 'mail-outline',
};

const MOST_MATCHES_A_RULE = 2;

function Match({ match }: { match: Evidence }) {
  const { t } = useTranslation();
  const marked =
    match.rule === 'similarName'
      ? match.names
      : [
          {
            text: match.value,
            ranges: [{ start: 0, end: match.value.length }],
          },
        ];
  return (
    <Stack row wrap gap={0} style={styles.match}>
      <Icon name={RULE_ICONS[match.rule]} size={16} color="muted" />
      <Text preset="detail" color="muted">
        {t(`cleanup.matches.${match.rule}`)}
      </Text>
      <Stack row wrap gap={0} style={[styles.match, styles.value]}>
        {marked.map(({ text, ranges }, index) => (
          <Stack key={index} row gap={6} style={styles.value}>
            {index > 0 && (
              <Icon name="swap-horizontal" size={14} color="muted" />
            )}
            <MarkedText
              preset="detail"
              text={text}
              ranges={ranges}
              tone={match.rule === 'similarName' ? 'warning' : 'accent'}
              ltr={match.rule === 'phone' || match.rule === 'email'}
              style={styles.value}
            />
          </Stack>
        ))}
      </Stack>
    </Stack>
  );
}

/** Why cards matched, and why they need a look. */
export function Reasons({
  evidence,
  doubts,
}: Pick<ReviewItem, 'evidence' | 'doubts'>) {
  const { t } = useTranslation();
  const matches = RULES.flatMap(rule =>
    evidence.filter(match => match.rule === rule).slice(0, MOST_MATCHES_A_RULE),
  );
  return (
    <Stack>
      <Stack gap={space.xs}>
        {matches.map((match, index) => (
          <Match key={index} match={match} />
        ))}
      </Stack>
      <Stack row wrap gap={6}>
        {doubts.length === 0 && (
          <Badge
            tone="accent"
            icon="checkmark-circle"
            label={t('cleanup.samePerson')}
          />
        )}
        {doubts.map(doubt => (
          <Badge
            key={doubt}
            tone="warning"
            icon="eye-outline"
            label={t(`cleanup.doubts.${doubt}`)}
          />
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  match: { columnGap: 6, maxWidth: '100%' },
  value: { flexShrink: 1 },
});
