import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Card } from './Card';
import { Text } from './Text';
import { Toggle } from './Toggle';

export function ToggleCard({ note, ...toggle }: ComponentProps<typeof Toggle> & { note: string }): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <Text variant="heading">{toggle.label}</Text>
        <Text variant="caption" color="muted">
          {note}
        </Text>
      </View>
      <Toggle {...toggle} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
});
