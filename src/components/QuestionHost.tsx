import { Mutex } from 'async-mutex';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AskContext, type Question } from '../context/feedback';
import { Button, Dialog } from './ui';

interface Asking {
  question: Question;
  answer?: boolean;
  settle(confirmed: boolean): void;
}

/**
 * Questions take turns, and an answer counts only once its dialog has gone:
 * iOS presents nothing over a dialog that is still closing.
 */
export function QuestionHost({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [turns] = useState(() => new Mutex());
  const [asking, setAsking] = useState<Asking>();

  const ask = useCallback(
    (question: Question) =>
      turns.runExclusive(
        () => new Promise<boolean>(settle => setAsking({ question, settle })),
      ),
    [turns],
  );
  const give = (answer: boolean) =>
    setAsking(current => current && { answer, ...current });

  return (
    <AskContext value={ask}>
      {children}
      {asking && (
        <Dialog
          {...asking.question}
          visible={asking.answer === undefined}
          onClose={() => give(false)}
          onHide={() => asking.settle(asking.answer === true)}
          buttons={
            <>
              <Button
                label={asking.question.confirm}
                variant={
                  asking.question.tone === 'danger' ? 'danger' : 'primary'
                }
                onPress={() => give(true)}
              />
              <Button
                label={asking.question.decline ?? t('common.cancel')}
                variant="secondary"
                onPress={() => give(false)}
              />
            </>
          }
        >
          {asking.question.details}
        </Dialog>
      )}
    </AskContext>
  );
}
