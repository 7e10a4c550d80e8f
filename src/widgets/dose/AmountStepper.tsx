import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { stepQuantity, toAmountText } from '../../features/doseForm';
import type { Drug, ProductForm } from '../../shared/schemas';
import {
  createStyles,
  spacing,
  textVariants,
  TOUCH_TARGET,
  useTheme,
} from '../../shared/theme';
import { IconButton, Row, Text, TextInput } from '../../shared/ui';

/** Text that is longer than this is set in a smaller size. */
const MAX_DISPLAY_LENGTH = 4;
/** The advance widths of bold Inter, in em. */
const GLYPH_WIDTHS = { digit: 0.68, separator: 0.34 } as const;

type Props = {
  drug: Drug;
  unit: ProductForm | 'mg';
  text: string;
  /** The parsed `text`, or 0 while it is invalid. */
  quantity: number;
  step: number;
  error?: string;
  onChange: (text: string) => void;
};

/** A text input does not size itself to its content on every platform. */
function estimateTextWidth(text: string, fontSize: number): number {
  const separatorCount = text.match(/[.,]/g)?.length ?? 0;
  const digitCount = text.length - separatorCount;
  return (
    fontSize *
    (digitCount * GLYPH_WIDTHS.digit + separatorCount * GLYPH_WIDTHS.separator)
  );
}

/** The amount as a large text input between a minus and a plus button. */
export function AmountStepper({
  drug,
  unit,
  text,
  quantity,
  step,
  error,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('dose');
  const styles = useStyles();
  const { colors, fontScale, isLargeText } = useTheme();
  const variant = text.length > MAX_DISPLAY_LENGTH ? 'pageTitle' : 'display';
  const { size, maxScale } = textVariants[variant];
  const inputStyle = {
    width: estimateTextWidth(text, size * Math.min(fontScale, maxScale)),
    borderColor: colors.tones[error ? 'danger' : drug].text,
  };

  const value = (
    <Row wraps gap={spacing.xs} style={styles.value}>
      <TextInput
        label={t(`amount.label.${unit}`)}
        accessibilityHint={error}
        variant={variant}
        keyboardType="decimal-pad"
        returnKeyType="done"
        selectTextOnFocus
        value={text}
        style={[styles.input, inputStyle]}
        onChangeText={onChange}
      />
      <Text variant="title">
        {t(`amount.unit.${unit}`, { count: quantity })}
      </Text>
    </Row>
  );

  return (
    <View style={styles.stepper}>
      {isLargeText && value}
      <Row style={styles.buttons}>
        <IconButton
          icon="minus"
          label={t('amount.decrease')}
          isDisabled={quantity <= step}
          style={styles.button}
          onPress={() =>
            onChange(toAmountText(stepQuantity(quantity, step, 'down')))
          }
        />
        {!isLargeText && value}
        <IconButton
          icon="plus"
          label={t('amount.increase')}
          style={styles.button}
          onPress={() =>
            onChange(toAmountText(stepQuantity(quantity, step, 'up')))
          }
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  stepper: { gap: spacing.md },
  buttons: { justifyContent: 'space-between' },
  button: { flexGrow: isLargeText ? 1 : 0, backgroundColor: colors.surface },
  value: { flexShrink: 1, alignItems: 'baseline', justifyContent: 'center' },
  input: {
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: textVariants.display.lineHeight,
    borderBottomWidth: 2,
    textAlign: 'center',
  },
}));
