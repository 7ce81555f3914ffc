import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, typography, type Tone } from '../theme';

export type TextColor = 'text' | 'muted' | 'accent' | Tone;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const styles = useStyles();
  return <NativeText {...props} style={[styles[variant], styles[color], style]} />;
}

const useStyles = makeStyles(({ text, muted, accentText, tones }) => ({
  ...typography,
  text: { color: text },
  muted: { color: muted },
  accent: { color: accentText },
  neutral: { color: tones.neutral.text },
  caution: { color: tones.caution.text },
  danger: { color: tones.danger.text },
  healthy: { color: tones.healthy.text },
}));
