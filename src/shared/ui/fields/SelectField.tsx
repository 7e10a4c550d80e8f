import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { Fill } from '../layout/Fill';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';
import { useFieldStyles } from './fieldStyles';

type Props = FieldProps & {
  value: string | null;
  placeholder?: string;
  icon?: IconName;
  /** Secondary text that replaces the chevron. */
  suffix?: string;
  /** For a field outside a card or sheet, where the usual fill is too close to the canvas colour. */
  isOnCanvas?: boolean;
  onPress: () => void;
};

/** Looks like a text field, and opens a picker. */
export function SelectField({
  value,
  placeholder,
  icon,
  suffix,
  isOnCanvas = false,
  onPress,
  ...fieldProps
}: Props): ReactElement {
  const fieldStyles = useFieldStyles();
  const { isLargeText } = useTheme();
  const { label, error } = fieldProps;
  return (
    <Field {...fieldProps}>
      <Touchable
        label={[label, value, suffix].filter(Boolean).join(', ')}
        accessibilityHint={error}
        onPress={onPress}
        style={[
          fieldStyles.pill,
          isOnCanvas && fieldStyles.onCanvas,
          error !== undefined && fieldStyles.invalid,
        ]}
      >
        {icon && !isLargeText && (
          <Icon name={icon} size={20} color="textSecondary" />
        )}
        <Row stacking="start" style={styles.texts}>
          <Fill>
            <Text
              variant="body"
              weight="regular"
              color={value === null ? 'textSecondary' : 'textPrimary'}
            >
              {value ?? placeholder}
            </Text>
          </Fill>
          {suffix && (
            <Text color="textSecondary" style={styles.suffix}>
              {suffix}
            </Text>
          )}
        </Row>
        {!suffix && (
          <Icon name="chevron-down" size={20} color="textSecondary" />
        )}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  suffix: { flexShrink: 0 },
});
