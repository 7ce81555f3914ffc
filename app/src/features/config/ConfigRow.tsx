import type { ConfigVar } from '@heroku-management/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnswer } from '../../account/useAnswer';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeFailure } from '../../services/api/failure';
import { copyText } from '../../services/clipboard';
import { useInForeground } from '../../services/foreground';
import { space, TOUCH_TARGET } from '../../theme';
import { useOpenApp } from '../apps/OpenApp';

interface ConfigRowProps extends ConfigVar {
  /** What Apply would do to it, such as "Change". */
  verb: string | undefined;
  onEdit: () => void;
  onUndo: () => void;
}

export function ConfigRow({ name, addon, verb, onEdit, onUndo }: ConfigRowProps): ReactNode {
  const [isRevealed, setRevealed] = useState(false);
  // A value must not be waiting on the screen for whoever picks the phone up next.
  if (!useInForeground() && isRevealed) setRevealed(false);

  return (
    <>
      <View style={styles.row}>
        <Touchable
          aria-label={[name, addon, verb].filter(Boolean).join(', ')}
          onPress={onEdit}
          style={styles.words}
        >
          <Text variant="mono">{name}</Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {addon ? `••••••••  ${addon}` : '••••••••'}
          </Text>
        </Touchable>
        {verb ? (
          <>
            <Pill label={verb} tone={verb === 'Remove' ? 'danger' : 'neutral'} />
            <IconButton icon="rotate-ccw" label={`Undo ${name}`} onPress={onUndo} />
          </>
        ) : (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={`${isRevealed ? 'Hide' : 'Reveal'} ${name}`}
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </View>
      {isRevealed && !verb && <RevealedValue name={name} />}
    </>
  );
}

function RevealedValue({ name }: { name: string }): ReactNode {
  const { id } = useOpenApp();
  const { value: answer, failure } = useAnswer((client) =>
    client.getConfigValue({ app: id, query: { name } }),
  );
  const absence = failure ? describeFailure(failure) : answer ? 'The value is empty.' : 'Loading the value';
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        {answer?.value ? (
          <Text variant="mono" selectable>
            {answer.value}
          </Text>
        ) : (
          <Text color={failure ? 'danger' : 'muted'}>{absence}</Text>
        )}
      </View>
      {answer && <IconButton icon="copy" label={`Copy ${name}`} onPress={() => copyText(answer.value)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.xs },
  words: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: space.lg,
    paddingVertical: space.sm,
  },
});
