import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Segmented } from '../../../components/Segmented';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Toggle } from '../../../components/Toggle';
import { Chip } from '../bar/Chip';
import { sourceNames, type LogFilter } from '../filter/filter';
import type { LogActions } from '../useLogView';

const sources = Object.entries(sourceNames).map(([value, label]) => ({
  value: value as LogFilter['source'],
  label,
}));

interface FilterSheetProps {
  filter: LogFilter;
  /** Undefined stands for any. */
  processes: (string | undefined)[];
  onShare: () => void;
  actions: LogActions;
}

export const FilterSheet = memo(function FilterSheet(props: FilterSheetProps): ReactNode {
  const { filter, processes, onShare } = props;
  const { changeFilter, closeSheet } = props.actions;

  return (
    <Sheet title="Filter" onClose={closeSheet}>
      <Segmented
        label="Source"
        options={sources}
        value={filter.source}
        onChange={(source) => changeFilter({ source })}
      />
      <Row spread>
        <Text variant="label">Errors only</Text>
        <Toggle
          label="Errors only"
          value={filter.errorsOnly}
          onChange={(errorsOnly) => changeFilter({ errorsOnly })}
        />
      </Row>
      <View>
        <Text variant="label">Process</Text>
        <Row role="radiogroup" aria-label="Process" style={styles.processes}>
          {processes.map((process) => {
            const chosen = process === filter.process;
            return (
              <Chip
                key={process ?? ''}
                role="radio"
                aria-checked={chosen}
                chosen={chosen}
                icon={chosen ? 'check' : undefined}
                label={process ?? 'Any'}
                onPress={() => changeFilter({ process })}
              />
            );
          })}
        </Row>
      </View>
      <Button look="plain" icon="share" label="Share the lines in view" onPress={onShare} />
    </Sheet>
  );
});

const styles = StyleSheet.create({ processes: { rowGap: 0 } });
