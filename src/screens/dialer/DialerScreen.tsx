import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components/ui';
import { dialString } from '../../domain/links/dialString';
import { useCore } from '../../hooks/useCore';
import { useAttempt, useToast } from '../../hooks/useFeedback';
import { useKeypadMatches } from '../../hooks/useKeypadMatches';
import { makeStyles, space } from '../../theme';
import { CallBar } from './CallBar';
import { Keypad } from './Keypad';
import { MatchList } from './MatchList';
import { NumberLine } from './NumberLine';

/** Room for a number, pauses and a conference code. */
const LONGEST_NUMBER = 64;

export function DialerScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clipboard } = useCore().services;
  const attempt = useAttempt();
  const toast = useToast();
  const [dialled, setDialled] = useState('');
  const matches = useKeypadMatches(dialled);

  const press = useCallback(
    (key: string) => setDialled(keys => (keys + key).slice(0, LONGEST_NUMBER)),
    [],
  );

  const paste = () =>
    attempt(async () => {
      const number = dialString(await clipboard.read());
      if (number && number.length <= LONGEST_NUMBER) setDialled(number);
      else toast({ message: t('dialer.nothingToPaste'), failure: true });
    });

  return (
    <Screen title={t('tabs.Dialer')}>
      <MatchList matches={matches} />
      <View style={styles.pad}>
        <View style={styles.controls}>
          <NumberLine dialled={dialled} onPaste={paste} />
          <Keypad onKey={press} />
          <CallBar dialled={dialled} onChange={setDialled} />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pad: {
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    backgroundColor: colors.surface,
    borderTopLeftRadius: space.lg,
    borderTopRightRadius: space.lg,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  controls: { width: '100%', maxWidth: 420 },
}));
