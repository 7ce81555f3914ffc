import type { DynoSize } from '@heroku-management/contract';
import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { INPUT_FONT_SIZE, makeStyles, radius, space, TOUCH_TARGET } from '../../theme';
import { routeRead } from '../../account/api';
import { NothingLoaded } from '../../account/ReadStatus';
import { useRead, type Read } from '../../account/useRead';
import { sameSize } from './scalePlan';

const dynoSizes = routeRead('listSizes');

export function useSizes(app: string): { sizes: DynoSize[] | undefined; read: Read } {
  const read = useRead(dynoSizes, { app }, { reuseMs: 3_600_000 });
  return { sizes: read.value, read };
}

interface SizeSheetProps extends ReturnType<typeof useSizes> {
  type: string;
  size: string;
  onChoose: (size: string) => void;
  onClose: () => void;
}

function labelOf({ name, memoryGb }: DynoSize): string {
  if (memoryGb === null) return name;
  return `${name} (${memoryGb < 1 ? `${memoryGb * 1024} MB` : `${memoryGb} GB`})`;
}

export function SizeSheet({ type, size, sizes, read, onChoose, onClose }: SizeSheetProps): ReactNode {
  const styles = useStyles();
  const title = `Size of ${type} dynos`;
  const listed = sizes?.find(({ name }) => sameSize(name, size));
  // Without its own entry, a size that Heroku no longer lists would show as the first one that it does.
  const options = sizes && (listed ? sizes : [{ name: size, memoryGb: null }, ...sizes]);

  return (
    <Sheet title={title} onClose={onClose} dragByHandleOnly>
      {options ? (
        <Picker
          aria-label="Size"
          selectedValue={listed?.name ?? size}
          onValueChange={onChoose}
          dropdownIconColor={styles.item.color}
          style={[styles.picker, styles.item]}
          itemStyle={styles.item}
        >
          {options.map((option) => (
            <Picker.Item key={option.name} label={labelOf(option)} value={option.name} />
          ))}
        </Picker>
      ) : (
        <NothingLoaded read={read} subject="the sizes" />
      )}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

const useStyles = makeStyles((palette) => ({
  picker: {
    minHeight: TOUCH_TARGET + space.xs,
    paddingHorizontal: space.sm,
    borderWidth: 0,
    borderRadius: radius.control,
    backgroundColor: palette.field,
  },
  item: { color: palette.text, fontSize: INPUT_FONT_SIZE },
}));
