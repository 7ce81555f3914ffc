import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Mark } from '../components/Mark';
import { Text } from '../components/Text';
import { space, TOUCH_TARGET } from '../theme';

export function BrandHeader(): ReactNode {
  return (
    <View style={styles.bar}>
      <Mark size={28} />
      <Text role="heading" aria-level={1} variant="heading" style={styles.name}>
        Heroku Management
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  name: { flex: 1 },
});
