import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { ArmedButton } from '../../../components/ArmedButton';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useColumnStyle } from '../../../components/useColumnStyle';
import { useNow } from '../../../services/time';
import { space, usePalette } from '../../../theme';
import { formatElapsed } from '../consoleState';

const STAGES = ['Asking Heroku for a dyno', 'Starting the dyno'];

interface BootProgressProps {
  hasDyno: boolean;
  startedAt: number;
  onCancel(): void;
}

export function BootProgress({ hasDyno, startedAt, onCancel }: BootProgressProps): ReactNode {
  const stage = hasDyno ? 1 : 0;
  const palette = usePalette();
  const elapsed = formatElapsed(useNow(1000) - startedAt);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useColumnStyle()}>
      <Card
        title="Starting the console"
        icon="terminal"
        accessory={
          <Text role="timer" variant="mono" color="muted">
            {elapsed}
          </Text>
        }
      >
        {STAGES.map((label, index) => (
          <View key={label} style={styles.stage}>
            {index === stage ? (
              <ActivityIndicator aria-label="In progress" size={18} color={palette.accentText} />
            ) : (
              <Icon
                name={index < stage ? 'check-circle' : 'circle'}
                color={index < stage ? palette.tones.healthy.dot : palette.muted}
              />
            )}
            <Text variant={index === stage ? 'label' : 'body'} color={index === stage ? 'text' : 'muted'}>
              {index === stage ? `${label}…` : label}
            </Text>
          </View>
        ))}
        <Text variant="caption" color="muted">
          A large app can take a minute, and one in a Private Space several.
        </Text>
        <ArmedButton label="Cancel" look="plain" onPress={onCancel} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ stage: { flexDirection: 'row', alignItems: 'center', gap: space.md } });
