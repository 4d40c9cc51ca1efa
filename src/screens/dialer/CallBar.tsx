import type { Dispatch, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Text } from '../../components/ui';
import { dialString } from '../../domain/links/dialString';
import { useContactActions } from '../../hooks/useContactActions';
import { useRoutes } from '../../navigation/routes';
import { makeStyles, radius } from '../../theme';
import { KeyRow, PadButton } from './Keypad';

interface CallBarProps {
  dialled: string;
  onChange: Dispatch<SetStateAction<string>>;
}

/** Add contact, Call and delete, under the keys. */
export function CallBar({ dialled, onChange }: CallBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const routes = useRoutes();
  const { start } = useContactActions();
  const isNumber = dialString(dialled) !== '';
  return (
    <KeyRow>
      <PadButton
        disabled={!isNumber}
        onPress={() => routes.navigate('ContactEdit', { phone: dialled })}
      >
        <Text
          preset="label"
          color="accent"
          align="center"
          maxFontSizeMultiplier={1.2}
        >
          {t('contacts.add')}
        </Text>
      </PadButton>
      <PadButton
        aria-label={t('actions.call')}
        disabled={!isNumber}
        style={styles.call}
        onPress={() => start('call', dialled)}
      >
        <Icon name="call" size={26} color="inverse" />
      </PadButton>
      <PadButton
        aria-label={t('dialer.delete')}
        disabled={dialled === ''}
        onPress={() => onChange(keys => keys.slice(0, -1))}
        hold={{ label: t('dialer.clear'), run: () => onChange('') }}
      >
        <Icon name="backspace-outline" size={28} />
      </PadButton>
    </KeyRow>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  call: { backgroundColor: colors.accent, borderRadius: radius.pill },
}));
