import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  formatSummary,
  type KeyFigure,
  type Report,
} from '../../features/report';
import { useNowMs } from '../../features/store';
import { createStyles, spacing, useTheme } from '../../shared/theme';
import { Row, Tag, Text } from '../../shared/ui';

type Props = { report: Report };

function KeyFigureTile({ label, value, details }: KeyFigure): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View accessible style={styles.tile}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="title" weight="bold">
        {value}
      </Text>
      {details.map(detail => (
        <Text
          key={detail}
          variant={isLargeText ? 'caption' : 'tabLabel'}
          weight="regular"
          color="textSecondary"
        >
          {detail}
        </Text>
      ))}
    </View>
  );
}

/** The person and the key figures. The duration of an active episode follows the clock. */
export function ReportSummary({ report }: Props): ReactElement {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const { period, age, weight, exclusions, episodeNote, keyFigures } =
    formatSummary(report, useNowMs());
  return (
    <>
      <View style={styles.person}>
        <Text variant="caption" weight="semibold" color="accent">
          {t('documentTitle')} · {period}
        </Text>
        <Text role="heading" variant="heading">
          {report.profile.name}
        </Text>
        <View style={styles.facts}>
          <Text variant="caption">{age}</Text>
          <Text variant="caption" weight="semibold">
            {weight}
          </Text>
        </View>
      </View>
      {exclusions && (
        <Row>
          <Tag title={exclusions} tone="danger" icon="ban" />
        </Row>
      )}
      {episodeNote && <Text>{episodeNote}</Text>}
      <View style={styles.tiles}>
        {keyFigures.map(figure => (
          <KeyFigureTile key={figure.label} {...figure} />
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  person: { gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : '45%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: spacing.lg,
    backgroundColor: colors.background,
  },
}));
