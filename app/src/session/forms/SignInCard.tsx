import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboard } from '../../components/AboveKeyboard';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { KeyboardAwareScrollView } from '../../components/keyboard';
import { Mark } from '../../components/Mark';
import { Text } from '../../components/Text';
import { useColumnStyle } from '../../components/useColumnStyle';
import { useDeviceSelector } from '../store';
import { space, useLayout } from '../../theme';
import { inContext } from '../notices';

/** Keeps a field's error, hint and button in view above the keyboard. A phone on its side has no room for them. */
const KEYBOARD_CLEARANCE = 152;
const TWO_COLUMN_WIDTH = 560;
const ROOMY_HEIGHT = 720;
/** The card hangs from a fixed top, so that its tabs stay under the finger when the form changes height. */
const USUAL_CARD_HEIGHT = 680;

interface SignInCardProps {
  title: string;
  subtitle: string;
  /** Follows the title and the notice, and stays with them when a phone on its side puts the form beside them. */
  lead?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

export function SignInCard({ title, subtitle, lead, footer, children }: SignInCardProps): ReactNode {
  const { width } = useWindowDimensions();
  const height = useKeyboard().fullHeight;
  const { short } = useLayout();
  const twoColumns = short && width >= TWO_COLUMN_WIDTH;
  const tight = height < ROOMY_HEIGHT;
  const notice = useDeviceSelector((state) => state.session.notice);
  const offline = useDeviceSelector((state) => state.connectivity.reach === 'offline');
  const hasBrowser = useDeviceSelector((state) => state.session.browserSignIn === true);
  const shown = notice && inContext(notice, { offline, hasBrowser });
  const spoken = shown && [shown.title, shown.message].filter(Boolean).join('. ');

  const page = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  useEffect(() => {
    if (!spoken) return;
    page.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  const column = [tight ? styles.tightGap : styles.roomyGap, twoColumns && styles.half];
  return (
    <KeyboardAwareScrollView
      ref={page}
      role="main"
      bottomOffset={short ? space.xl : KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        useColumnStyle(),
        {
          gap: space.xs,
          maxWidth: twoColumns ? 720 : 440,
          paddingTop: Math.max(space.lg, (height - USUAL_CARD_HEIGHT) / 2),
        },
      ]}
    >
      <Card style={[!tight && styles.roomyCard, twoColumns && styles.columns]}>
        <View style={column}>
          <View style={styles.heading}>
            <View style={tight ? styles.markBeside : styles.markAbove}>
              <View>
                <Mark size={tight ? 32 : 56} />
              </View>
              <Text role="heading" aria-level={1} variant={tight ? 'title' : 'figure'} style={styles.centred}>
                {title}
              </Text>
            </View>
            <Text color="muted" style={styles.centred}>
              {subtitle}
            </Text>
          </View>
          {shown && <Banner tone={shown.tone} title={shown.title} message={shown.message} />}
          {lead}
        </View>
        {children && <View style={column}>{children}</View>}
      </Card>
      {footer}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  roomyCard: { gap: space.lg, padding: space.xl },
  columns: { flexDirection: 'row', alignItems: 'center', gap: space.xl },
  half: { flex: 1 },
  tightGap: { gap: space.md },
  roomyGap: { gap: space.lg },
  heading: { gap: space.xs, paddingBottom: space.xs },
  markAbove: { alignItems: 'center', gap: space.md },
  markBeside: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  centred: { flexShrink: 1, textAlign: 'center' },
});
