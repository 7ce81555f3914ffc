import { MAX_QUANTITY, type FormationEntry } from '@heroku-management/contract';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextBox } from '../../components/TextBox';
import { Touchable } from '../../components/Touchable';
import { makeStyles, radius, space, TOUCH_TARGET, typography } from '../../theme';
import { parseQuantity, quantityProblem, type Edit } from './scalePlan';

const QUANTITY_WIDTH = 64;

interface ProcessCardProps {
  entry: FormationEntry;
  edit: Edit;
  disabled: boolean;
  onEdit: (fields: Edit) => void;
  onChooseSize: () => void;
}

export function ProcessCard({ entry, edit, disabled, onEdit, onChooseSize }: ProcessCardProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { type } = entry;
  const typed = edit.quantity ?? String(entry.quantity);
  const quantity = parseQuantity(typed) ?? entry.quantity;
  const size = edit.size ?? entry.size;
  const problem = quantityProblem(entry, edit);
  const stepTo = (next: number): void => onEdit({ quantity: String(next) });

  return (
    <Card title={type} icon="cpu" accessory={<Pill label={`Now ${entry.quantity} × ${entry.size}`} />}>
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
        <Touchable
          aria-label={`Size of ${type} dynos: ${size}`}
          disabled={disabled}
          onPress={onChooseSize}
          style={styles.size}
        >
          <Text variant="label">{size}</Text>
          <Icon name="chevron-down" size={16} />
        </Touchable>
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
  step: { backgroundColor: palette.tones.neutral.fill },
  size: {
    flexGrow: 1,
    maxWidth: 320,
    minHeight: TOUCH_TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.field,
  },
  quantity: {
    textAlign: 'center',
    fontSize: typography.title.fontSize,
    fontWeight: typography.title.fontWeight,
  },
}));
