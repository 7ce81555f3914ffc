import { createContext, use, useCallback, useRef, useState, type ReactNode } from 'react';
import { warnByTouch } from '../services/haptics';
import { ArmedButton } from './ArmedButton';
import { Banner } from './Banner';
import { Button, type ButtonLook } from './Button';
import { EvenRow } from './EvenRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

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
  return (
    <Sheet title={question.title} onClose={() => onAnswer(false)}>
      <Text>{question.message}</Text>
      {question.warning !== undefined && <Banner tone="caution" message={question.warning} />}
      <EvenRow>
        <Button label={question.cancelLabel ?? 'Cancel'} look="plain" onPress={() => onAnswer(false)} />
        <ArmedButton
          label={question.confirmLabel}
          look={question.look ?? 'danger'}

          onPress={() => onAnswer(true)}
        />
      </EvenRow>
    </Sheet>
  );
}
