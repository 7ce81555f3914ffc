import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { TextBox } from '../../../components/TextBox';
import { makeStyles, MONO_FONT, space, TOUCH_TARGET, useLayout } from '../../../theme';
import type { ConsoleController } from '../ConsoleController';
import type { Draft } from '../scripts/ScriptPreview';
import { fieldProps, keepFocusProps } from './fieldPlatform';
import { CONTROL_KEYS, KeyRow, SYMBOL_KEYS } from './KeyRow';
import { UnconfirmedLines } from './UnconfirmedLines';
import { useInputLine } from './useInputLine';

const ALL_KEYS = [...CONTROL_KEYS, ...SYMBOL_KEYS];
const LINE_HEIGHT = 22;

interface InputBarProps {
  controller: ConsoleController;
  connected: boolean;
  onPreview(draft: Draft): void;
}

/** Only styles and key rows change with the layout: the field stays mounted, and so keeps its keyboard. */
export function InputBar({ controller, connected, onPreview }: InputBarProps): ReactNode {
  const styles = useStyles();
  const { short } = useLayout();
  const { fieldRef, textProps, press, insert, takeBack } = useInputLine(controller, onPreview);
  const keys = { onKey: press, onSymbol: insert };
  return (
    <>
      <UnconfirmedLines sentLines={controller.sentLines} onTakeBack={takeBack} />
      <View style={[styles.bar, short && styles.sideBySide]}>
        <View {...keepFocusProps} style={short && styles.half}>
          <KeyRow label="Keys" caps={short ? ALL_KEYS : CONTROL_KEYS} {...keys} />
          {!short && <KeyRow label="Symbols" caps={SYMBOL_KEYS} {...keys} />}
        </View>
        <View style={[styles.line, short && styles.half]}>
          <TextBox
            ref={fieldRef}
            aria-label="Console input"
            placeholder={connected ? 'Type here' : 'Not connected'}
            // A one-line field would flatten the lines of a paste.
            multiline
            autoComplete="off"
            enterKeyHint="send"
            {...fieldProps}
            {...textProps}
            boxStyle={styles.half}
            style={[styles.field, short && styles.shortField]}
          />
          <View {...keepFocusProps}>
            <IconButton
              icon="corner-down-left"
              label="Send"
              active
              disabled={!connected}
              onPress={() => press('return')}
            />
          </View>
        </View>
      </View>
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  bar: { paddingTop: space.xs, borderTopWidth: 1, borderTopColor: palette.divider },
  sideBySide: { flexDirection: 'row', alignItems: 'center', paddingTop: 0 },
  half: { flex: 1, minWidth: 0 },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  field: {
    maxHeight: TOUCH_TARGET + 3 * LINE_HEIGHT,
    paddingTop: (TOUCH_TARGET - LINE_HEIGHT) / 2,
    paddingBottom: (TOUCH_TARGET - LINE_HEIGHT) / 2,
    lineHeight: LINE_HEIGHT,
    fontFamily: MONO_FONT,
  },
  shortField: { maxHeight: TOUCH_TARGET },
}));
