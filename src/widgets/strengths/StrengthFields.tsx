import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type {
  StrengthErrors,
  StrengthValues,
} from '../../features/strengthForm';
import { PRODUCT_FORMS } from '../../shared/schemas';
import { createStyles, spacing } from '../../shared/theme';
import { Row, SegmentedControl, Text, TextField } from '../../shared/ui';

type Props = {
  values: StrengthValues;
  errors: StrengthErrors;
  submitCount: number;
  onChange: (changes: Partial<StrengthValues>) => void;
};

export function StrengthFields({
  values,
  errors,
  submitCount,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation(['strengths', 'format']);
  const styles = useStyles();
  const numberFields =
    values.form === 'liquid' ? (['mg', 'ml'] as const) : (['mg'] as const);

  return (
    <>
      <SegmentedControl
        label={t('form.form')}
        segments={PRODUCT_FORMS.map(value => ({
          value,
          title: t(`format:form.${value}`),
        }))}
        value={values.form}
        onChange={form => onChange({ form })}
      />
      <Text style={styles.hint}>{t(`form.hint.${values.form}`)}</Text>
      <Row stacking="stretch" style={styles.numberRow}>
        {numberFields.map(field => (
          <View key={field} style={styles.numberField}>
            <TextField
              label={t(`form.${field}`)}
              suffix={t(`form.unit.${field}`)}
              keyboardType="decimal-pad"
              value={values[field]}
              error={errors[field]}
              submitCount={submitCount}
              onChangeText={text => onChange({ [field]: text })}
            />
          </View>
        ))}
      </Row>
      <TextField
        label={t('form.label')}
        placeholder={t('form.labelPlaceholder')}
        returnKeyType="done"
        value={values.label}
        error={errors.label}
        submitCount={submitCount}
        onChangeText={label => onChange({ label })}
      />
    </>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  hint: { paddingHorizontal: spacing.lg },
  numberRow: { alignItems: 'stretch' },
  numberField: isLargeText ? {} : { flex: 1 },
}));
