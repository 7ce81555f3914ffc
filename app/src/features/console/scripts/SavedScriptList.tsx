import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { counted } from '../../../services/words';
import { makeStyles, space, TOUCH_TARGET } from '../../../theme';
import type { Draft } from './ScriptPreview';
import { useSavedScripts } from './useSavedScripts';

export function SavedScriptList({ onOpen }: { onOpen(draft: Draft): void }): ReactNode {
  const styles = useStyles();
  const { scripts } = useSavedScripts();
  return (
    <View style={styles.list}>
      <Row spread>
        <Text role="heading" aria-level={3} variant="label">
          Saved scripts
        </Text>
        <IconButton icon="file-plus" label="New script" onPress={() => onOpen({ text: '' })} />
      </Row>
      {scripts.map((script) => (
        <Touchable key={script.name} onPress={() => onOpen(script)} style={styles.script}>
          <Icon name="file-text" />
          <Text style={styles.name}>{script.name}</Text>
          <Text variant="caption" color="muted">
            {counted(script.text.split('\n').length, 'line')}
          </Text>
        </Touchable>
      ))}
      {scripts.length === 0 && (
        <Text variant="caption" color="muted">
          Write a script, or paste several lines into a console, and save them for next time.
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  list: { paddingTop: space.xs, borderTopWidth: 1, borderTopColor: palette.divider },
  script: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
}));
