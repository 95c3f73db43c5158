import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FONTS, GAP, TOUCH_TARGET, WELL_RADIUS } from '@/constants/look';
import { usePalette } from '@/hooks/usePalette';
import { useWellColour } from '@/hooks/useWellColour';
import { device } from '@/services/handedIn';
import { MOST_FONT_SCALE } from '../basics/Words';

/** A sheet must know of the input in it to move above the keyboard, so it has an input of its own. */
export const IsInSheet = createContext(false);

export interface TextWellProps extends TextInputProps {
  before?: ReactNode;
  after?: ReactNode;
  isWrong?: boolean;
}

/** A bare text input. It needs an `aria-label`; `TextField` and `SearchField` give it one. */
export function TextWell({ before, after, isWrong, onFocus, onBlur, style, ...input }: TextWellProps) {
  const palette = usePalette();
  const well = useWellColour();
  const [isFocused, setFocused] = useState(false);
  const { SheetTextInput } = device();
  const Input = use(IsInSheet) ? SheetTextInput : TextInput;
  const borderColor = isWrong ? palette.loss : isFocused ? palette.accent : well;
  return (
    <View style={[styles.well, { backgroundColor: well, borderColor }]}>
      {before}
      <Input
        placeholderTextColor={palette.muted}
        selectionColor={palette.accent}
        keyboardAppearance={palette.scheme}
        maxFontSizeMultiplier={MOST_FONT_SCALE}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: palette.text }, input.multiline && styles.lines, style]}
      />
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GAP - 2,
    borderWidth: 2,
    borderRadius: WELL_RADIUS,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The well's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { minHeight: 96, paddingVertical: GAP, textAlignVertical: 'top' },
});
