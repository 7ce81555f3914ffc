import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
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

interface Questions {
  ask: Ask;
  /** Answers no, if this question is the one that is open. */
  withdraw(question: Question): void;
}

const ConfirmContext = createContext<Questions>({ ask: () => Promise.resolve(false), withdraw() {} });

/**
 * `if (await confirm({…}))`. A question is answered no when another is open, as after a double tap,
 * and when its screen is left, so that it never stands over another app.
 */
export function useConfirm(): Ask {
  const { ask, withdraw } = use(ConfirmContext);
  const askedInView = useRef<Question[]>(undefined);
  useFocusEffect(
    useCallback(() => {
      askedInView.current = [];
      return () => {
        askedInView.current?.forEach(withdraw);
        askedInView.current = undefined;
      };
    }, [withdraw]),
  );

  return async (question) => {
    if (!askedInView.current) return false;
    askedInView.current.push(question);
    return ask(question);
  };
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [question, setQuestion] = useState<Question>();
  const open = useRef<{ asked: Question; settle: (confirmed: boolean) => void }>(undefined);

  const answer = useCallback((confirmed: boolean) => {
    open.current?.settle(confirmed);
    open.current = undefined;
    setQuestion(undefined);
  }, []);

  const questions = useMemo(
    (): Questions => ({
      ask(asked) {
        if (open.current) return Promise.resolve(false);
        warnByTouch();
        setQuestion(asked);
        return new Promise((settle) => (open.current = { asked, settle }));
      },
      withdraw(asked) {
        if (open.current?.asked === asked) answer(false);
      },
    }),
    [answer],
  );

  return (
    <ConfirmContext value={questions}>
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
