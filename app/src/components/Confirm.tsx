import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { warnByTouch } from '../services/haptics';
import { toastFailure } from '../services/toast';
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
  /** The answer yes waits a few seconds for this, so that no one agrees just before a warning arrives. */
  detailsLoaded?: Promise<unknown>;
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
  /** Answers no, if this question is the one that is open, and says whether it was. */
  withdraw(question: Question): boolean;
}

const ConfirmContext = createContext<Questions>({ ask: () => Promise.resolve(false), withdraw: () => false });

/**
 * `if (await confirm({…}))`. A question is answered no when another is open, as after a double tap,
 * and when its screen is left or its app is renamed, so that it never stands over another app. It is also
 * withdrawn, with a word to the user, when the `premise` that it was worded for changes.
 */
export function useConfirm(premise?: string | number): Ask {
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
  useEffect(() => {
    if (askedInView.current?.some(withdraw))
      toastFailure('The app has just changed, so nothing was sent. Look again first.');
  }, [withdraw, premise]);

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
        const isOpen = open.current?.asked === asked;
        if (isOpen) answer(false);
        return isOpen;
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

const LONGEST_WAIT_MS = 4000;

function QuestionSheet({
  question,
  offlineLabel,
  onAnswer,
}: {
  question: OpenQuestion;
  offlineLabel: string | undefined;
  onAnswer: (confirmed: boolean) => void;
}): ReactNode {
  const [isLoading, setLoading] = useState(question.detailsLoaded !== undefined);
  useEffect(() => {
    if (!question.detailsLoaded) return;
    const end = (): void => setLoading(false);
    question.detailsLoaded.then(end, end);
    const timer = setTimeout(end, LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [question.detailsLoaded]);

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
          busy={isLoading}
          blockedBy={question.needsBackend ? offlineLabel : undefined}
          onPress={() => onAnswer(true)}
        />
      </EvenRow>
    </Sheet>
  );
}

const MOST_LISTED = 100;

/** A list for a question's `details`. */
export function QuestionList({ title, items }: { title?: string; items: string[] }): ReactNode {
  return (
    <View>
      {title && <Text variant="label">{title}</Text>}
      {items.slice(0, MOST_LISTED).map((item) => (
        <Text key={item}>{`• ${item}`}</Text>
      ))}
      {items.length > MOST_LISTED && <Text>{`and ${items.length - MOST_LISTED} more`}</Text>}
    </View>
  );
}
