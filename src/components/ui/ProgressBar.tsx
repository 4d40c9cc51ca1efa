import { useTranslation } from 'react-i18next';
import { I18nManager, StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import type { Progress } from '../../services/pacing';
import { space, useTheme } from '../../theme';
import { Stack } from './Stack';
import { Text } from './Text';

interface ProgressBarProps {
  /** What is under way, such as "Backing up". */
  label: string;
  progress?: Progress;
  /** Leaves out "n of m", for progress that is not counted in things. */
  hideCount?: boolean;
}

export function ProgressBar({ label, progress, hideCount }: ProgressBarProps) {
  const { t } = useTranslation();
  const { colors, rtl } = useTheme();
  const { done = 0, total = 0 } = progress ?? {};
  const share = total > 0 ? done / total : 0;
  // The bar follows I18nManager, and the app follows its direction service.
  const mirrored = rtl !== Boolean(I18nManager.isRTL);
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
    >
      <Stack row wrap style={styles.texts}>
        <Text preset="label" color="secondary">
          {label}
        </Text>
        {total > 0 && !hideCount && (
          <Text preset="detail" color="muted" style={styles.count}>
            {t('common.progress', { done, total })}
          </Text>
        )}
      </Stack>
      <View style={mirrored && styles.mirrored}>
        <Bar
          progress={share}
          animated={false}
          width={null}
          height={8}
          borderWidth={0}
          color={colors.accent}
          unfilledColor={colors.border}
        />
      </View>
    </Stack>
  );
}

/** Fills a screen that has nothing to show until a file is read. */
export function ProgressState(props: Omit<ProgressBarProps, 'hideCount'>) {
  return (
    <View style={styles.state}>
      <ProgressBar hideCount {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flex: 1, justifyContent: 'center', padding: space.lg },
  texts: { justifyContent: 'space-between' },
  count: { fontVariant: ['tabular-nums'] },
  mirrored: { transform: [{ scaleX: -1 }] },
});
