import { useCallback, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { AskContext, ToastContext } from '../context/feedback';
import { isProblem } from '../domain/problem';
import { describeError } from '../i18n/translator';
import { useCore } from './useCore';

export const useToast = () => useContext(ToastContext);

export const useAsk = () => useContext(AskContext);

/** Runs an action. If it fails, the user is told why and the result is undefined. */
export function useAttempt() {
  const { t } = useTranslation();
  const toast = useToast();
  const { haptics } = useCore().services;
  return useCallback(
    async <Result>(action: () => Promise<Result>) => {
      try {
        return await action();
      } catch (error) {
        if (!isProblem(error, 'cancelled')) {
          haptics.play('failure');
          toast({ message: describeError(t, error), failure: true });
        }
        return undefined;
      }
    },
    [haptics, t, toast],
  );
}
