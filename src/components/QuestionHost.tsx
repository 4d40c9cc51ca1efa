import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AskContext, type Question } from '../context/feedback';
import { Button, Dialog } from './ui';

/** One dialog serves every question: iOS cannot present a second over the first. */
export function QuestionHost({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [question, setQuestion] = useState<Question>();
  const [visible, setVisible] = useState(false);
  const settle = useRef<(confirmed: boolean) => void>(undefined);

  const ask = useCallback(
    (next: Question) =>
      new Promise<boolean>(resolve => {
        settle.current?.(false);
        settle.current = resolve;
        setQuestion(next);
        setVisible(true);
      }),
    [],
  );

  function answer(confirmed: boolean) {
    setVisible(false);
    settle.current?.(confirmed);
  }

  return (
    <AskContext value={ask}>
      {children}
      {question && (
        <Dialog
          {...question}
          visible={visible}
          onClose={() => answer(false)}
          buttons={
            <>
              <Button
                label={question.confirm}
                variant={question.tone === 'danger' ? 'danger' : 'primary'}
                onPress={() => answer(true)}
              />
              <Button
                label={question.decline ?? t('common.cancel')}
                variant="secondary"
                onPress={() => answer(false)}
              />
            </>
          }
        >
          {question.details}
        </Dialog>
      )}
    </AskContext>
  );
}
