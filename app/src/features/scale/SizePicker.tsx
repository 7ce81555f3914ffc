import { sizeLabel, type DynoSize } from '@heroku-management/contract';
import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { NothingLoaded } from '../../account/ReadStatus';
import { Icon } from '../../components/Icon';
import { ListCell, RowButton } from '../../components/ListCell';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { INPUT_FONT_SIZE, makeStyles, radius, space, TOUCH_TARGET } from '../../theme';
import { useOpenApp } from '../apps/OpenApp';
import { sameSize } from '../changes/intents';
import { formatDollars } from './scalePlan';
import { useSizes } from './useScaling';

interface SizePickerProps {
  label: string;
  /** Without one, Heroku chooses. */
  size: string | undefined;
  disabled?: boolean;
  onChoose: (size: string) => void;
}

function describeSize({ memoryGb, dollarsAMonth }: DynoSize): string {
  const memory = memoryGb && (memoryGb < 1 ? `${memoryGb * 1024} MB` : `${memoryGb} GB`);
  return [memory, dollarsAMonth && `about ${formatDollars(dollarsAMonth)} a month`]
    .filter(Boolean)
    .join(', ');
}

/**
 * Chooses one of the open app's dyno sizes in two taps. The system's own picker lies unseen over the button.
 * On iOS that picker is a wheel that needs a Done, so there the button opens a list.
 */
export function SizePicker({ label, size, disabled, onChoose }: SizePickerProps): ReactNode {
  const styles = useStyles();
  const app = useOpenApp();
  const read = useSizes();
  const [isListOpen, setListOpen] = useState(false);
  const sizes = read.value;
  const chosen = sizes?.find(({ name }) => sameSize(name, size ?? ''));
  const shown = size ? sizeLabel(size, app) : 'Heroku’s default';
  const hasPicker = sizes !== undefined && Platform.OS !== 'ios' && !disabled;
  const face = (
    <>
      <Text variant="label">{shown}</Text>
      <Icon name="chevron-down" size={16} />
    </>
  );

  if (hasPicker && !isListOpen) {
    return (
      <View style={styles.button}>
        {face}
        <Picker
          aria-label={label}
          selectedValue={chosen?.name ?? ''}
          onValueChange={(name) => name && onChoose(name)}
          style={[StyleSheet.absoluteFill, styles.picker]}
        >
          {/* Without its own entry, a size that Heroku no longer lists would show as the first one that it does. */}
          {!chosen && <Picker.Item label={shown} value="" />}
          {sizes.map((each) => (
            <Picker.Item
              key={each.name}
              label={[sizeLabel(each.name, app), describeSize(each)].filter(Boolean).join(': ')}
              value={each.name}
            />
          ))}
        </Picker>
      </View>
    );
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={() => setListOpen(true)}
        style={styles.button}
      >
        {face}
      </Touchable>
      {isListOpen && (
        <Sheet title={label} onClose={() => setListOpen(false)}>
          <View>
            {sizes?.map((each, index) => (
              <ListCell key={each.name} isFirst={index === 0} isLast={index === sizes.length - 1}>
                <RowButton
                  title={sizeLabel(each.name, app)}
                  note={describeSize(each)}
                  icon={each === chosen ? 'check-circle' : 'circle'}
                  onPress={() => {
                    setListOpen(false);
                    onChoose(each.name);
                  }}
                />
              </ListCell>
            )) ?? <NothingLoaded read={read} subject="the sizes" />}
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  button: {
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
  picker: { width: '100%', height: '100%', opacity: 0, fontSize: INPUT_FONT_SIZE },
}));
