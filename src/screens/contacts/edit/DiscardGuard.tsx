import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAsk } from '../../../hooks/useFeedback';

/**
 * Asks before a changed form is left unsaved. As a hook of the screen, it would
 * have the first keystroke redraw every field.
 */
export function DiscardGuard({ saved }: { saved: RefObject<boolean> }) {
  const { t } = useTranslation();
  const ask = useAsk();
  const navigation = useNavigation();
  const { isDirty } = useFormState();
  usePreventRemove(isDirty, async ({ data }) => {
    const leave =
      saved.current ||
      (await ask({
        icon: 'create-outline',
        tone: 'danger',
        title: t('edit.discardTitle'),
        message: t('edit.discardMessage'),
        confirm: t('edit.discard'),
        decline: t('edit.keepEditing'),
      }));
    if (leave) navigation.dispatch(data.action);
  });
  return null;
}
