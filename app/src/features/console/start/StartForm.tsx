import { DetachedRunRequest, isInteractiveCommand, type ConsoleSession } from '@heroku-management/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountSelector } from '../../../account/store';
import type { Read } from '../../../account/useRead';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EvenRow } from '../../../components/EvenRow';
import { Field } from '../../../components/Field';
import { KeyboardAwareScrollView } from '../../../components/keyboard';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useColumnStyle } from '../../../components/useColumnStyle';
import { describeFailure } from '../../../services/api/failure';
import { formatAge, useNow } from '../../../services/time';
import { MONO_FONT, space, TOUCH_TARGET } from '../../../theme';
import { useOpenApp } from '../../apps/OpenApp';
import { SizePicker } from '../../scale/SizePicker';
import { useCodeField } from '../input/useCodeField';
import { ConsoleBanner } from '../OpenConsoleNotice';
import { findMissingValue } from './recentCommands';
import type { Starter } from './useStart';

interface StartFormProps {
  starter: Starter;
  request: DetachedRunRequest;
  onChange(request: DetachedRunRequest): void;
  consoles: Read<ConsoleSession[]>;
  onOpen(session: ConsoleSession): void;
}

function faultIn(command: string, { detached }: { detached: boolean }): string | undefined {
  const { error } = DetachedRunRequest.shape.command.safeParse(command);
  if (error) return error.issues[0]?.message;
  const missing = findMissingValue(command);
  if (missing) return `Enter the value of ${missing} in place of “…”. Recent commands do not keep values.`;
  if (detached && isInteractiveCommand(command))
    return 'This command waits for input, which a detached run cannot give. Use Start console.';
  return undefined;
}

/** Chat apps curl the quotes of a command. Inside straight quotes they are only text. */
const hasCurlyQuotes = (command: string): boolean => /[“‘]/.test(command.replace(/'[^']*'|"[^"]*"/g, ''));

export function StartForm({ starter, request, onChange, consoles, onOpen }: StartFormProps): ReactNode {
  const appId = useOpenApp().id;
  const [error, setError] = useState<string>();
  const recent = useAccountSelector((state) => state.recentCommands).filter((used) => used.appId === appId);
  const now = useNow();

  function changeCommand(command: string): void {
    setError(undefined);
    onChange({ ...request, command });
  }
  const commandField = useCodeField(request.command, changeCommand);

  function submit({ detached }: { detached: boolean }): void {
    const command = request.command.trim();
    const fault = faultIn(command, { detached });
    setError(fault);
    if (!fault) void (detached ? starter.runDetached : starter.startConsole)({ ...request, command });
  }

  const { isBusy, blockedBy } = starter;
  // Whatever arrives by itself stands below the buttons, so that they do not move under a finger.
  return (
    <KeyboardAwareScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useColumnStyle()}>
      <Card>
        <Field
          {...commandField}
          label="Command"
          hint="Runs on a new one-off dyno, with this app’s code and config."
          error={
            error ??
            (hasCurlyQuotes(request.command) ? 'The shell does not read curly quotes as quotes.' : undefined)
          }
          onSubmitEditing={() => submit({ detached: false })}
          enterKeyHint="go"
          style={styles.command}
        />
        <Row spread>
          <Text aria-hidden variant="label">
            Dyno size
          </Text>
          <SizePicker
            label="Dyno size"
            size={request.size}
            onChoose={(size) => onChange({ ...request, size })}
          />
        </Row>
        <EvenRow narrowest={140}>
          <Button
            label="Start console"
            busy={isBusy}
            blockedBy={blockedBy}
            onPress={() => submit({ detached: false })}
          />
          <Button
            label="Run detached"
            look="plain"
            disabled={isBusy}
            blockedBy={blockedBy}
            onPress={() => submit({ detached: true })}
          />
        </EvenRow>
        <StartProblem starter={starter} />
        <Text variant="caption" color="muted">
          A detached run takes no input and prints to Logs. It carries on even if the backend restarts.
        </Text>
      </Card>
      {consoles.value?.map((session) => (
        <ConsoleBanner key={session.id} session={session} read={consoles} onOpen={() => onOpen(session)} />
      ))}
      {consoles.failure && !consoles.value && (
        <Banner
          tone="caution"
          title="Couldn't check for earlier consoles"
          message={describeFailure(consoles.failure)}
          action={{ label: 'Retry', onPress: consoles.refresh, disabled: consoles.isRefreshing }}
        />
      )}
      {recent.length > 0 && (
        <Card title="Recent commands" icon="clock" style={styles.list}>
          {recent.map((used) => (
            <Touchable key={used.command} onPress={() => changeCommand(used.command)} style={styles.recent}>
              <Text variant="mono" numberOfLines={2} style={styles.recentCommand}>
                {used.command}
              </Text>
              <Text variant="caption" color="muted">
                {formatAge(used.lastUsedAt, now)}
              </Text>
            </Touchable>
          ))}
        </Card>
      )}
    </KeyboardAwareScrollView>
  );
}

function StartProblem({ starter: { isChecking, result } }: { starter: Starter }): ReactNode {
  if (isChecking || result?.outcome === 'unknown') {
    return (
      <Banner
        tone="caution"
        title="The command may have started"
        message={
          isChecking
            ? 'The answer was lost. The app is finding out what happened, so that nothing runs twice.'
            : 'The backend could not find out. Look at this app’s dynos and logs before you run it again.'
        }
      />
    );
  }
  if (result?.outcome !== 'not_started') return null;
  const message = result.failure
    ? describeFailure(result.failure)
    : 'Nothing ran, so it is safe to try again.';
  return <Banner tone="danger" title="The command did not start" message={message} />;
}

const styles = StyleSheet.create({
  command: { fontFamily: MONO_FONT },
  list: { gap: space.xs, paddingBottom: space.sm },
  recent: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  recentCommand: { flex: 1 },
});
