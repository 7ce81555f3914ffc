import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Card } from '../../components/Card';
import { Mark } from '../../components/Mark';
import { Text } from '../../components/Text';
import { useColumnStyle } from '../../components/useColumnStyle';
import { space } from '../../theme';
import { ThemeSwitch } from '../settings/ThemeSwitch';

/** Leaves the button beneath a field in view above the keyboard. */
const KEYBOARD_CLEARANCE = 96;

export function SignInCard({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle: string;
  children: ReactNode;
}): ReactNode {
  return (
    <KeyboardAwareScrollView
      role="main"
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useColumnStyle(), styles.page]}
    >
      <Card style={styles.card}>
        <View style={styles.centred}>
          <Mark size={48} />
          <Text role="heading" aria-level={1} variant="title">
            {title}
          </Text>
          <Text color="muted" style={styles.subtitle}>
            {subtitle}
          </Text>
        </View>
        {children}
      </Card>
      <View style={styles.centred}>
        <ThemeSwitch />
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  page: { maxWidth: 440, justifyContent: 'center' },
  card: { gap: space.lg, paddingVertical: space.xl },
  centred: { alignItems: 'center', gap: space.sm },
  subtitle: { textAlign: 'center' },
});
