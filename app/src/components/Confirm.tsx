import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { warnByTouch } from '../services/haptics';
import { ArmedButton } from './ArmedButton';
import { Banner } from './Banner';
import { Button, type ButtonLook } from './Button';
import { EvenRow } from './EvenRow';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { ShownAppContext, StagePill, type Stage } from './StagePill';
import { Text } from './Text';

export interface Question {
  title: string;
  message: string;
  /** A consequence that must not be missed. */
  warning?: string | undefined;
  /** More about the consequences, which may load while the question is open. */
  details?: ReactNode;
  /** The answer yes sends something, so it is disabled while there is no link. */
  needsBackend?: boolean;
  confirmLabel: string;
  cancelLabel?: string;
  look?: ButtonLook;
}

type Ask = (question: Question) => Promise<boolean>;

type OpenQuestion = Question & { stage?: Stage | undefined };

interface Questions {
  ask(question: OpenQuestion): Promise<boolean>;
  /** Answers no, if this question is the one that is open. */
  withdraw(question: Question): void;
}

const ConfirmContext = createContext<Questions>({ ask: () => Promise.resolve(false), withdraw() {} });

/**
 * `if (await confirm({…}))`. A question is answered no when another is open, as after a double tap,
 * and when its screen is left or its app is renamed, so that it never stands over another app.
 */
export function useConfirm(): Ask {
  const { ask, withdraw } = use(ConfirmContext);
  const { name, stage } = use(ShownAppContext) ?? {};
  const askedInView = useRef<Question[]>(undefined);
  useFocusEffect(
    useCallback(() => {
      askedInView.current = [];
      return () => {
        askedInView.current?.forEach(withdraw);
        askedInView.current = undefined;
      };
      // eslint-disable-next-line react-hooks/exhaustive-deps -- A new name must withdraw what was asked under the old one.
    }, [withdraw, name]),
  );

  return async (question) => {
    if (!askedInView.current) return false;
    const asked = { ...question, stage };
    askedInView.current.push(asked);
    return ask(asked);
  };
}

export function ConfirmProvider({
  offlineLabel,
  children,
}: {
  offlineLabel: string | undefined;
  children: ReactNode;
}): ReactNode {
  const [question, setQuestion] = useState<OpenQuestion>();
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
      {question && (
        <QuestionSheet
          key={question.title}
          question={question}
          offlineLabel={offlineLabel}
          onAnswer={answer}
        />
      )}
    </ConfirmContext>
  );
}

function QuestionSheet({
  question,
  offlineLabel,
  onAnswer,
}: {
  question: OpenQuestion;
  offlineLabel: string | undefined;
  onAnswer: (confirmed: boolean) => void;
}): ReactNode {
  return (
    <Sheet title={question.title} onClose={() => onAnswer(false)}>
      {question.stage && (
        <Row>
          <StagePill stage={question.stage} />
        </Row>
      )}
      <Text>{question.message}</Text>
      {question.details}
      {question.warning !== undefined && <Banner tone="caution" message={question.warning} />}
      <EvenRow>
        <Button label={question.cancelLabel ?? 'Cancel'} look="plain" onPress={() => onAnswer(false)} />
        <ArmedButton
          label={question.confirmLabel}
          look={question.look ?? 'danger'}
          blockedBy={question.needsBackend ? offlineLabel : undefined}
          onPress={() => onAnswer(true)}
        />
      </EvenRow>
    </Sheet>
  );
}
