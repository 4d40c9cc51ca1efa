import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  IconBadge,
  Panel,
  ProgressBar,
  Stack,
  Text,
} from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAgo } from '../../../hooks/useBackups';
import { useBook, useSetting } from '../../../hooks/useCore';
import { useAttempt } from '../../../hooks/useFeedback';
import { useFormats } from '../../../hooks/useLocale';
import type { Progress } from '../../../services/pacing';
import type { Findings } from '../../../store/cleanupState';
import { GUTTER, space } from '../../../theme';
import { planClearMerges } from '../../../usecases/cleanup/mergeSets';
import { countRemovable, countSets } from './counts';
import { MergeAllSheet, type MergeAllOffer } from './MergeAllSheet';

interface ScanStatusProps {
  /** Undefined while the scan is under way. */
  findings?: Findings;
  progress?: Progress;
}

/** The scan's progress, then what it found and "Merge all". */
export function ScanStatus({ findings, progress }: ScanStatusProps) {
  const { t } = useTranslation();
  const format = useFormats();
  const attempt = useAttempt();
  const when = useAgo(useSetting('lastScanAt'));
  const isLimited = useBook(book => book.access === 'limited');
  const [isPlanning, setPlanning] = useState(false);
  const [offer, setOffer] = useState<MergeAllOffer>();

  const count = findings && countSets(findings);
  const result = count
    ? t('cleanup.found', { count })
    : t('cleanup.noDuplicates');
  const lastScan = when ? t('cleanup.lastScan', { when }) : t('cleanup.hint');
  useAnnouncement(findings !== undefined && result);

  async function offerToMerge(found: Findings) {
    setPlanning(true);
    const merges = await attempt(() => planClearMerges(found, format.caption));
    setPlanning(false);
    setOffer(merges && { findings: found, merges });
  }

  return (
    <>
      {findings && !count && countRemovable(findings) === 0 ? (
        <EmptyState
          icon="sparkles"
          title={t(isLimited ? 'cleanup.cleanSoFar' : 'cleanup.clean')}
          message={lastScan}
        />
      ) : (
        <Panel>
          <Stack row gap={GUTTER}>
            <IconBadge
              size={space.xxl}
              name={count === 0 ? 'checkmark-done' : 'sparkles'}
            />
            <Stack fill gap={2}>
              <Text role="heading" preset="strong">
                {findings ? result : t('cleanup.scanning')}
              </Text>
              <Text preset="detail" color="muted">
                {lastScan}
              </Text>
            </Stack>
          </Stack>
          {!findings && (
            <Stack style={styles.progress}>
              <ProgressBar
                hideCount
                label={t('cleanup.comparing')}
                progress={progress}
              />
            </Stack>
          )}
          {findings && count !== 0 && (
            <Button
              icon="git-merge-outline"
              label={t('mergeAll.title')}
              busy={isPlanning}
              onPress={() => offerToMerge(findings)}
            />
          )}
        </Panel>
      )}
      <MergeAllSheet offer={offer} onClose={() => setOffer(undefined)} />
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as the button that takes its place.
  progress: { minHeight: space.xxl, justifyContent: 'center' },
});
