import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  convertMgToQuantity,
  describeViolations,
  type DoseReview,
  getAmountStep,
  isZeroText,
} from '../../features/doseForm';
import { formatMg, formatQuantity, formatStrength } from '../../shared/format';
import type { Strength } from '../../shared/schemas';
import { spacing, useTheme } from '../../shared/theme';
import { Card, Field, Row, Text, useAnnouncement } from '../../shared/ui';
import { AmountStepper } from './AmountStepper';
import { SyringeDrawing } from './SyringeDrawing';
import { UnitsDrawing } from './UnitsDrawing';

const DRAWING_HEIGHT = 58;

type Props = {
  review: DoseReview;
  strength: Strength | null;
  text: string;
  submitCount: number;
  onChange: (text: string) => void;
};

/** The amount to measure, what it delivers, and a drawing of it. */
export function AmountCard({
  review,
  strength,
  text,
  submitCount,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('dose');
  const { drug, amountResult, assessment } = review;
  const backgroundColor = useTheme().colors.tones[drug].tint;
  const { amount } = amountResult;
  const { singleMaxMg } = assessment.limits;
  const unit = strength?.form ?? 'mg';
  const quantity = amount?.quantity ?? 0;
  const isZero = isZeroText(text);
  const isIncomplete = isZero || text.trim() === '';
  const error =
    submitCount > 0 || !isIncomplete ? amountResult.error : undefined;
  const prompt = t(isZero ? 'amount.zeroPrompt' : 'amount.prompt');
  const equation =
    amount &&
    strength &&
    t('amount.equation', {
      mg: formatMg(amount.mg),
      quantity: formatQuantity(quantity, strength.form),
    });
  // One announcement, since a second would interrupt the first.
  useAnnouncement(
    [
      describeViolations(review)?.title,
      equation ?? (amount && formatMg(amount.mg)),
    ]
      .filter(Boolean)
      .join('. '),
  );

  return (
    <Field
      label={t(`amount.label.${unit}`)}
      isLabelHidden
      {...{ error, submitCount }}
    >
      <Card style={[styles.card, { backgroundColor }]}>
        <AmountStepper
          {...{ drug, unit, text, quantity, error, onChange }}
          step={getAmountStep(singleMaxMg, strength)}
        />
        <Row wraps gap={0} style={styles.summary}>
          {equation && strength ? (
            <>
              <Text variant="body" weight="semibold" isCentered>
                {equation}
              </Text>
              <Text color="textSecondary" isCentered>
                {t('amount.ofStrength', { strength: formatStrength(strength) })}
              </Text>
            </>
          ) : (
            <Text color="textSecondary" isCentered>
              {amount ? t('amount.mgOnly') : !error && prompt}
            </Text>
          )}
        </Row>
        {strength && (
          <View aria-hidden style={styles.drawing}>
            {strength.form === 'liquid' ? (
              <SyringeDrawing
                drug={drug}
                volumeMl={quantity}
                referenceMl={convertMgToQuantity(singleMaxMg, strength)}
              />
            ) : (
              <UnitsDrawing
                drug={drug}
                form={strength.form}
                unitCount={quantity}
              />
            )}
          </View>
        )}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  summary: {
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: 6,
    minHeight: 22,
  },
  drawing: { height: DRAWING_HEIGHT },
});
