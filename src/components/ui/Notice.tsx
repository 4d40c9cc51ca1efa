import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { GUTTER, radius, space, TOUCH, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  accent: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  actions?: readonly { label: string; onPress(): void }[];
  children?: ReactNode;
}

/** A tinted message that stays on the screen. */
export function Notice({
  tone = 'info',
  icon = ICONS[tone],
  title,
  message,
  actions = [],
  children,
}: NoticeProps) {
  const { ink, ground } = useTheme().tones[tone];
  useAnnouncement(tone === 'danger' && (title ?? message ?? false));
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: ground }]}
    >
      <Icon name={icon} ink={ink} />
      <Stack fill gap={2}>
        {title !== undefined && (
          <Text preset="label" style={{ color: ink }}>
            {title}
          </Text>
        )}
        {message !== undefined && (
          <Text preset="detail" color="secondary">
            {message}
          </Text>
        )}
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable
                key={label}
                onPress={() => onPress()}
                style={styles.action}
              >
                <Text preset="label" style={[styles.link, { color: ink }]}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: GUTTER,
    borderRadius: radius.lg,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    marginTop: -space.xs,
    marginBottom: -10,
  },
  action: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 10,
  },
  link: { textDecorationLine: 'underline' },
});
