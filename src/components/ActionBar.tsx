import { useTranslation } from 'react-i18next';
import type { ActionChoices, ContactAction } from '../domain/contact/marks';
import type { Card } from '../domain/contact/types';
import { targetFor } from '../domain/links/targets';
import { useContactActions } from '../hooks/useContactActions';
import { useFormats } from '../hooks/useLocale';
import { makeStyles, radius, space, TOUCH } from '../theme';
import { Icon, Stack, Text, Touchable, type TouchableProps } from './ui';

const ACTION_ICONS = {
  call: 'call',
  text: 'chatbubble',
  faceTime: 'videocam',
  email: 'mail',
} as const satisfies Record<ContactAction, string>;

const INKS = { first: 'inverse', other: 'accent', missing: 'muted' } as const;

interface ActionBarProps extends Pick<
  TouchableProps,
  'onLongPress' | 'delayLongPress'
> {
  card: Card;
  choices?: ActionChoices;
  showLabels?: boolean;
}

/** Call, text, FaceTime and email, each in one tap. */
export function ActionBar({
  card,
  choices,
  showLabels,
  ...press
}: ActionBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormats();
  const { actions, start } = useContactActions();
  const targets = actions.map(action => targetFor(card, action, choices));
  const firstUsable = targets.findIndex(Boolean);
  return (
    <Stack row wrap>
      {actions.map((action, index) => {
        const target = targets[index];
        const look = !target
          ? 'missing'
          : index === firstUsable
            ? 'first'
            : 'other';
        const icon = ACTION_ICONS[action];
        return (
          <Touchable
            {...press}
            key={action}
            aria-label={t(`actions.named.${action}`, {
              name: format.name(card),
            })}
            accessibilityHint={target?.value}
            disabled={!target}
            onPress={() => target && start(action, target.value)}
            style={[styles.button, showLabels && styles.labelled, styles[look]]}
          >
            <Icon name={target ? icon : `${icon}-outline`} color={INKS[look]} />
            {showLabels && (
              <Text
                preset="caption"
                color={INKS[look]}
                align="center"
                maxFontSizeMultiplier={1.2}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`actions.${action}`)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  button: {
    flex: 1,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
  },
  labelled: { gap: space.xs, paddingVertical: 10 },
  first: { backgroundColor: colors.accent },
  other: { backgroundColor: tones.accent.ground },
  missing: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
