import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { copyText } from '../../../services/clipboard';
import { makeStyles, radius, space } from '../../../theme';
import { sourceNames } from '../filter/filter';
import type { LogLine } from '../lines/entry';
import { explainCode } from '../lines/errorCodes';
import { fieldsOf, indentedJson, plainText, requestIdOf, type Field } from '../lines/fields';
import type { LogActions } from '../useLogView';

/** The actions come before the text, which can be many screens long. */
export function LineSheet({ line, actions }: { line: LogLine; actions: LogActions }): ReactNode {
  const styles = useStyles();
  const { source, process, time, text, code, level } = line;
  const requestId = requestIdOf(line);
  const help = code === undefined ? undefined : explainCode(code);
  const json = indentedJson(text);
  const fields = json === undefined ? fieldsOf(text) : [];
  const title = source === 'router' || !process ? sourceNames[source] : process;

  return (
    <Sheet title={time ? `${title} at ${time}` : 'Log line'} onClose={actions.closeSheet}>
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
            onPress={() => actions.setFocus({ requestId })}
            style={styles.action}
          />
        )}
        <Button
          look="plain"
          icon="copy"
          label="Copy"
          onPress={() => copyText(plainText(line))}
          style={styles.action}
        />
      </Row>
      {fields.length > 0 && <Fields fields={fields} />}
      {json !== undefined && (
        <Text selectable variant="mono" testID="line-json">
          {json}
        </Text>
      )}
      <View style={styles.whole}>
        <Text selectable variant="mono" testID="line-text">
          {plainText(line)}
        </Text>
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
          <Text selectable variant="mono" style={styles.value}>
            {value || '–'}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  action: { flexGrow: 1 },
  whole: { padding: space.md, borderRadius: radius.control, backgroundColor: palette.field },
  fields: { gap: space.xs },
  field: { flexDirection: 'row', gap: space.md },
  name: { minWidth: 84, maxWidth: '65%' },
  value: { flex: 1 },
}));
