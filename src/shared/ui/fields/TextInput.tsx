import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type Ref, useContext } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps,
} from 'react-native';

import { type TextVariant, textVariants, useTheme } from '../../theme';
import { SheetControlsContext } from '../sheet/contexts';
import { getFontStyle } from '../textStyle';

type Props = Omit<TextInputProps, 'aria-label'> & {
  ref?: Ref<NativeTextInput>;
  label: string;
  variant?: TextVariant;
};

/** A themed input without a frame. Inside a sheet, it makes the sheet rise above the keyboard. */
export function TextInput({
  label,
  variant = 'body',
  style,
  ...inputProps
}: Props): ReactElement {
  const theme = useTheme();
  const isInSheet = useContext(SheetControlsContext) !== null;
  // BottomSheetTextInput forwards its props and ref to the native input, under gesture-handler's type.
  const Input = isInSheet
    ? (BottomSheetTextInput as unknown as typeof NativeTextInput)
    : NativeTextInput;
  // A line height shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize, fontWeight } = getFontStyle(
    theme,
    variant,
    variant === 'body' ? 'regular' : undefined,
  );
  return (
    <Input
      aria-label={label}
      maxFontSizeMultiplier={textVariants[variant].maxScale}
      placeholderTextColor={theme.colors.textSecondary}
      keyboardAppearance={theme.colorScheme}
      {...inputProps}
      style={[
        styles.input,
        { fontFamily, fontSize, fontWeight, color: theme.colors.textPrimary },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
