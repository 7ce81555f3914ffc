import {
  describeTime,
  eventOf,
  explainCode,
  fieldsOf,
  indentedJson,
  plainText,
  requestIdOf,
  type Field,
  type LogLine,
} from '@heroku-management/loglines';
import type { ReactNode } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { copyText } from '../../services/clipboard';
import { useNow } from '../../services/time';
import { makeStyles, radius, space, typography } from '../../theme';
import { sourceNames } from './filter/filter';
import type { LogActions } from './useLogView';

/** The actions come before the text, which can be many screens long. */
export function LineSheet({ line, actions }: { line: LogLine; actions: LogActions }): ReactNode {
  const styles = useStyles();
  const { source, process, at, text, code, level } = line;
  const now = useNow();
  const requestId = requestIdOf(line) ?? eventOf(line)?.requestId;
  const help = code === undefined ? undefined : explainCode(code);
  const json = indentedJson(text);
  const fields = json === undefined ? fieldsOf(text) : [];
  const title = source === 'router' || !process ? sourceNames[source] : process;

  return (
    <Sheet
      title={at === undefined ? 'Log line' : `${title}, ${describeTime(at, now)}`}
      onClose={actions.closeSheet}
    >
      {help && (
        <Banner
          tone={level === 'error' ? 'danger' : 'caution'}
          title={`${code}: ${help.title}`}
          message={`${help.meaning} ${help.advice}`}
        />
      )}
      <Row>
        {requestId !== undefined && (
          <Button
            label="Show this request"
            onPress={() => actions.openFocus({ kind: 'request', requestId, line })}
            style={styles.action}
          />
        )}
        <Button
          look="plain"
          label="Show in context"
          onPress={() => actions.openFocus({ kind: 'context', line })}
          style={styles.action}
        />
        <Button
          look="plain"
          icon="copy"
          label="Copy"
          onPress={() => copyText(plainText(line))}
          style={styles.action}
        />
      </Row>
      {fields.length > 0 && <Fields fields={fields} />}
      {json !== undefined && <SelectableText text={json} testID="line-json" />}
      <View style={styles.whole}>
        <SelectableText text={plainText(line)} testID="line-text" />
      </View>
    </Sheet>
  );
}

function Fields({ fields }: { fields: Field[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.fields}>
      {fields.map(([name, value], index) => (
        <View key={index} testID="line-field" style={styles.field}>
          <Text variant="mono" color="muted" style={styles.name}>
            {name}
          </Text>
          <View style={styles.value}>
            <SelectableText text={value || '–'} />
          </View>
        </View>
      ))}
    </View>
  );
}

/** On iOS a selectable Text can only be copied whole, while a read-only field lets the user select a part. */
function SelectableText({ text, testID }: { text: string; testID?: string }): ReactNode {
  const styles = useStyles();
  return Platform.OS === 'ios' ? (
    <TextInput
      readOnly
      multiline
      scrollEnabled={false}
      value={text}
      testID={testID}
      style={styles.readOnlyField}
    />
  ) : (
    <Text selectable variant="mono" testID={testID}>
      {text}
    </Text>
  );
}

const useStyles = makeStyles((palette) => ({
  readOnlyField: { ...typography.mono, color: palette.text, padding: 0 },
  action: { flexGrow: 1 },
  whole: { padding: space.md, borderRadius: radius.control, backgroundColor: palette.field },
  fields: { gap: space.xs },
  field: { flexDirection: 'row', gap: space.md },
  name: { minWidth: 84, maxWidth: '65%' },
  value: { flex: 1 },
}));
