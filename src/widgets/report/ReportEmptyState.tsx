import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme';
import { EmptyState } from '../../shared/ui';
import type { ReportSelection } from './useReportSelection';

type Props = { selection: ReportSelection };

type Cause = 'noEpisodes' | 'emptyEpisode' | 'reversedRange' | 'emptyRange';

function getCause({ mode, episode, isRangeReversed }: ReportSelection): Cause {
  if (mode === 'dates' && isRangeReversed) {
    return 'reversedRange';
  }
  if (!episode) {
    return 'noEpisodes';
  }
  return mode === 'dates' ? 'emptyRange' : 'emptyEpisode';
}

/** Says why `selection` has no report, and what to do. */
export function ReportEmptyState({ selection }: Props): ReactElement {
  const { t } = useTranslation('report');
  const cause = getCause(selection);
  return (
    <View style={styles.container}>
      <EmptyState
        icon={selection.mode === 'dates' ? 'calendar' : 'file-text'}
        title={t(`empty.${cause}.title`)}
        message={t(`empty.${cause}.message`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xl },
});
