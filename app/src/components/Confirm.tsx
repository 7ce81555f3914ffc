import { createContext, use, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { warnByTouch } from '../services/haptics';
import { Banner } from './Banner';
import { Button, type ButtonLook } from './Button';
import { EvenRow } from './EvenRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** The sheet rises under the finger, so the second touch of a double tap could land on its button. */
const ARMING_MS = 400;

export interface Question {
  title: string;
  message: string;
  /** A consequence that must not be missed. */
  warning?: string | undefined;
  confirmLabel: string;
  cancelLabel?: string;
  look?: ButtonLook;
}

type Ask = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Ask>(() => Promise.resolve(false));

/** `if (await confirm({…}))`. A question asked while another is open, as by a double tap, is answered no. */
export const useConfirm = (): Ask => use(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [question, setQuestion] = useState<Question>();
  const settle = useRef<(confirmed: boolean) => void>(undefined);

  const ask = useCallback<Ask>((asked) => {
    if (settle.current) return Promise.resolve(false);
    warnByTouch();
    setQuestion(asked);
    return new Promise((resolve) => (settle.current = resolve));
  }, []);

  function answer(confirmed: boolean): void {
    settle.current?.(confirmed);
    settle.current = undefined;
    setQuestion(undefined);
  }

  return (
    <ConfirmContext value={ask}>
      {children}
      {question && <QuestionSheet key={question.title} question={question} onAnswer={answer} />}
    </ConfirmContext>
  );
}

function QuestionSheet({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer: (confirmed: boolean) => void;
}): ReactNode {
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), ARMING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Sheet title={question.title} onClose={() => onAnswer(false)}>
      <Text>{question.message}</Text>
      {question.warning !== undefined && <Banner tone="caution" message={question.warning} />}
      <EvenRow>
        <Button label={question.cancelLabel ?? 'Cancel'} look="plain" onPress={() => onAnswer(false)} />
        <Button
          label={question.confirmLabel}
          look={question.look ?? 'danger'}
          disabled={!armed}
          onPress={() => onAnswer(true)}
        />
      </EvenRow>
    </Sheet>
  );
}
