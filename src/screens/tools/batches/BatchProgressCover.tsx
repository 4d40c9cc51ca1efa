import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';
import { IconBadge, Panel, ProgressBar } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBackButton } from '../../../hooks/useBackButton';
import { useCore } from '../../../hooks/useCore';
import { useHasLasted } from '../../../hooks/useHasLasted';
import { makeStyles, radius, space } from '../../../theme';
import { KIND_ICONS } from './kindIcons';

/** Keeps taps and Back from the screen below while a batch runs. */
export function BatchProgressCover() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { job = 'undo', progress } =
    useStore(useCore().batches.display, state => state.running) ?? {};
  const isShown = useHasLasted();
  const label = t(progress?.stage ? 'batch.backingUp' : `batch.running.${job}`);
  useAnnouncement(isShown && label);

  useBackButton(true);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      accessibilityViewIsModal
      style={[styles.cover, isShown && styles.dimmed]}
    >
      {isShown && (
        <Panel style={styles.card}>
          <View style={styles.icon}>
            <IconBadge name={KIND_ICONS[job]} size={48} />
          </View>
          <ProgressBar
            label={label}
            progress={progress}
            hideCount={progress?.stage === 'verifying'}
          />
        </Panel>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
  },
  dimmed: { backgroundColor: colors.scrim },
  card: {
    width: '100%',
    maxWidth: 360,
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.background,
    boxShadow: shadows.raised,
  },
  icon: { alignItems: 'center' },
}));
