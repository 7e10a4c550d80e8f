import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useContext,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET, useTheme } from '../../theme';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { Fill } from '../layout/Fill';
import { Row } from '../layout/Row';
import { SheetControlsContext } from '../sheet/contexts';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';
import { FIELD_BORDER_WIDTH, useFieldStyles } from './fieldStyles';
import { TextInput } from './TextInput';
import { useKeepInView } from './useKeepInView';

type Props = FieldProps &
  Omit<ComponentProps<typeof TextInput>, 'onFocus' | 'onBlur' | 'variant'> & {
    icon?: IconName;
    /** Secondary text inside the field, such as the unit. */
    suffix?: string;
    /** A control beside the field. */
    accessory?: ReactNode;
  };

export function TextField({
  label,
  isLabelHidden,
  error,
  submitCount,
  icon,
  suffix,
  accessory,
  style,
  ...inputProps
}: Props): ReactElement {
  const fieldStyles = useFieldStyles();
  const { isLargeText } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useRef<View>(null);
  const isInSheet = useContext(SheetControlsContext) !== null;

  // A screen's own scroll view follows the focused field. A sheet's does not.
  const onLayout = useKeepInView(containerRef, isFocused && isInSheet);

  return (
    <Field
      {...{ label, isLabelHidden, error, submitCount, containerRef, onLayout }}
    >
      <Row stacking="stretch">
        <Fill
          style={[
            fieldStyles.pill,
            isFocused && fieldStyles.focused,
            error !== undefined && fieldStyles.invalid,
            isLargeText && styles.wrapping,
          ]}
        >
          {icon && <Icon name={icon} size={20} color="textSecondary" />}
          <TextInput
            {...inputProps}
            label={label}
            accessibilityHint={error}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, style]}
          />
          {suffix && (
            <Text color="textSecondary" style={styles.suffix}>
              {suffix}
            </Text>
          )}
        </Fill>
        {accessory}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    width: TOUCH_TARGET + spacing.xxl,
    minHeight: TOUCH_TARGET,
    marginVertical: -FIELD_BORDER_WIDTH,
    paddingVertical: spacing.md,
  },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  suffix: { flexShrink: 0 },
});
