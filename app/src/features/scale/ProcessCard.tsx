import { MAX_QUANTITY, sizeLabel, type FormationEntry } from '@heroku-management/contract';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextBox } from '../../components/TextBox';
import { makeStyles, space, typography } from '../../theme';
import { useOpenApp } from '../apps/OpenApp';
import { parseQuantity, quantityProblem, type Edit } from './scalePlan';
import { SizePicker } from './SizePicker';

const QUANTITY_WIDTH = 64;

interface ProcessCardProps {
  entry: FormationEntry;
  isCurrent: boolean;
  edit: Edit;
  disabled: boolean;
  onEdit: (fields: Edit) => void;
}

export function ProcessCard({ entry, isCurrent, edit, disabled, onEdit }: ProcessCardProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { type } = entry;
  const typed = edit.quantity ?? String(entry.quantity);
  const quantity = parseQuantity(typed) ?? entry.quantity;
  const formation = `${isCurrent ? 'Now' : 'Was'} ${entry.quantity} × ${sizeLabel(entry.size, useOpenApp())}`;
  const problem = quantityProblem(entry, edit);
  const stepTo = (next: number): void => onEdit({ quantity: String(next) });

  return (
    <Card title={type} accessory={<Pill label={formation} />}>
      <Text variant="mono" color="muted" numberOfLines={1}>
        {entry.command}
      </Text>
      <Row spread>
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            label={`Fewer ${type} dynos`}
            disabled={disabled || quantity <= 0}
            onPress={() => stepTo(quantity - 1)}
            style={styles.step}
          />
          <TextBox
            aria-label={`Number of ${type} dynos`}
            inputMode="numeric"
            selectTextOnFocus
            readOnly={disabled}
            invalid={problem !== undefined}
            value={typed}
            onChangeText={(text) => onEdit({ quantity: text })}
            boxStyle={{ width: QUANTITY_WIDTH * fontScale }}
            style={styles.quantity}
          />
          <IconButton
            icon="plus"
            label={`More ${type} dynos`}
            disabled={disabled || quantity >= MAX_QUANTITY}
            onPress={() => stepTo(quantity + 1)}
            style={styles.step}
          />
        </View>
        <SizePicker
          label={`Size of ${type} dynos`}
          size={edit.size ?? entry.size}
          disabled={disabled}
          onChoose={(size) => onEdit({ size })}
        />
      </Row>
      {problem && (
        <Text role="alert" variant="caption" color="danger">
          {problem}
        </Text>
      )}
    </Card>
  );
}

const useStyles = makeStyles((palette) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  step: { borderWidth: 1, borderColor: palette.divider, backgroundColor: palette.field },
  quantity: {
    textAlign: 'center',
    fontSize: typography.title.fontSize,
    fontWeight: typography.title.fontWeight,
  },
}));
