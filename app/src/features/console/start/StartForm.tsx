import { ConsoleRequest } from '@heroku-management/contract';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useColumnStyle } from '../../../components/useColumnStyle';
import type { Failure } from '../../../services/api/failure';
import { describeFailure } from '../../../services/api/failure';
import { formatAge, useNow } from '../../../services/time';
import { useAccountSelector } from '../../../account/store';
import { MONO_FONT, space, TOUCH_TARGET } from '../../../theme';
import { useOpenApp } from '../../apps/OpenApp';
import type { ConsoleController } from '../ConsoleController';
import { straightenEdit } from '../input/fieldEdit';
import { useStartConsole } from './useStartConsole';

interface StartFormProps {
  controller: ConsoleController;
  appName: string;
  command: string;
  onChangeCommand(command: string): void;
  failure: Failure | undefined;
}

export function StartForm({
  controller,
  appName,
  command,
  onChangeCommand,
  failure,
}: StartFormProps): ReactNode {
  const [request, start] = useStartConsole(controller, appName);
  const [error, setError] = useState<string>();
  const appId = useOpenApp().id;
  const recent = useAccountSelector((state) => state.recentCommands).filter((used) => used.appId === appId);
  const now = useNow();

  function change(text: string): void {
    setError(undefined);
    onChangeCommand(text);
  }

  function submit(): void {
    const parsed = ConsoleRequest.shape.command.safeParse(command);
    if (parsed.success) void start(parsed.data);
    else setError(parsed.error.issues[0]?.message);
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useColumnStyle()}>
      {failure && (
        <Banner tone="danger" title="The console did not start" message={describeFailure(failure)} />
      )}
      <Card>
        <Field
          label="Command"
          hint="Runs on a new one-off dyno, with this app’s code and config."
          error={error}
          value={command}
          onChangeText={(text) => change(straightenEdit(command, text))}
          onSubmitEditing={submit}
          enterKeyHint="go"
          autoComplete="off"
          style={styles.command}
        />
        <Button label="Start console" icon="play" {...request} onPress={submit} />
      </Card>
      {recent.length > 0 && (
        <Card title="Recent commands" icon="clock" style={styles.list}>
          {recent.map((used) => (
            <Touchable key={used.command} onPress={() => change(used.command)} style={styles.recent}>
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  command: { fontFamily: MONO_FONT },
  list: { gap: space.xs, paddingBottom: space.sm },
  recent: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  recentCommand: { flex: 1 },
});
