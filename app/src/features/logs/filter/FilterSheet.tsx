import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Row';
import { Segmented } from '../../../components/Segmented';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Toggle } from '../../../components/Toggle';
import { Chip } from '../bar/Chip';
import { useLogStream } from '../stream/useLog';
import type { LogActions } from '../useLogView';
import { processChoices, sourceNames, type LogFilter } from './filter';

const sources = Object.entries(sourceNames).map(([value, label]) => ({
  value: value as LogFilter['source'],
  label,
}));

interface FilterSheetProps {
  filter: LogFilter;
  actions: LogActions;
}

export const FilterSheet = memo(function FilterSheet({ filter, actions }: FilterSheetProps): ReactNode {
  const { changeFilter, closeSheet } = actions;
  const stream = useLogStream();
  // The choices are listed once, so that a new dyno does not move them under a finger.
  const [processes] = useState(() => processChoices(stream.state.buffer.entries, filter.process));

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
          {processes.map(({ process, label }) => {
            const chosen = process === filter.process;
            return (
              <Chip
                key={process ?? ''}
                role="radio"
                aria-checked={chosen}
                chosen={chosen}
                icon={chosen ? 'check' : undefined}
                label={label}
                onPress={() => changeFilter({ process })}
              />
            );
          })}
        </Row>
      </View>
    </Sheet>
  );
});

const styles = StyleSheet.create({ processes: { rowGap: 0 } });
