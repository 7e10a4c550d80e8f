import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatConventions, type Report } from '../../features/report';
import { SCREEN_GUTTER, spacing } from '../../shared/theme';
import { Text } from '../../shared/ui';
import { TemperatureChart } from '../chart';
import { CardSlice } from './CardSlice';
import { createPreviewRows } from './previewRows';
import { PreviewRowView } from './PreviewRowView';
import { ReportSummary } from './ReportSummary';

const CHART_HEIGHT = 190;

type Props = {
  report: Report | null;
  /** Scrolls with the preview, above it. */
  controls: ReactElement;
  /** Shown when `report` is null. */
  emptyState: ReactElement;
};

function PreviewHeader({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('report');
  const { isCondensed, ...chartProps } = report.chart;
  return (
    <CardSlice part="top">
      <ReportSummary report={report} />
      <TemperatureChart {...chartProps} height={CHART_HEIGHT} />
      {isCondensed && (
        <Text variant="caption" color="textSecondary">
          {t('chart.condensed')}
        </Text>
      )}
    </CardSlice>
  );
}

function PreviewFooter({ report }: { report: Report }): ReactElement {
  const conventions = useMemo(() => formatConventions(report), [report]);
  return (
    <CardSlice part="bottom">
      <Text variant="caption" color="textSecondary">
        {conventions}
      </Text>
    </CardSlice>
  );
}

/** The content of the PDF, laid out for a phone. One list holds both states, so that `controls` keeps the focus. */
export function ReportPreview({
  report,
  controls,
  emptyState,
}: Props): ReactElement {
  const rows = useMemo(
    () => (report ? createPreviewRows(report) : []),
    [report],
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      renderItem={({ item }) =>
        report && (
          <CardSlice part="middle">
            <PreviewRowView row={item} format={report} />
          </CardSlice>
        )
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {controls}
          {report ? <PreviewHeader report={report} /> : emptyState}
        </View>
      }
      ListFooterComponent={report && <PreviewFooter report={report} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  header: { gap: spacing.md },
});
