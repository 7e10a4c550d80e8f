import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDeviceLocale } from '../../features/store';
import { spacing } from '../../shared/theme';
import { Button, ListCard, ListRow, Row, Tag } from '../../shared/ui';
import {
  formatEpisodeDates,
  formatEpisodeDuration,
} from '../history/episodePeriod';
import { EpisodeNoteRow } from './EpisodeNoteRow';
import { type EpisodeProps, useEpisodeActions } from './useEpisodeActions';

export function CompletedEpisodeCard(props: EpisodeProps): ReactElement {
  const { t } = useTranslation(['timeline', 'common']);
  const locale = useDeviceLocale();
  const { requestDeletion, requestReopening } = useEpisodeActions(props);
  return (
    <ListCard>
      <ListRow
        icon="calendar"
        title={formatEpisodeDates(props.episode, 'medium', locale)}
        description={formatEpisodeDuration(props.episode)}
        trailing={<Tag icon="lock" tone="neutral" title={t('ended')} />}
      />
      <EpisodeNoteRow {...props} />
      <Row stacking="stretch" style={styles.buttons}>
        <Button
          variant="tinted"
          icon="rotate-ccw"
          title={t('reopen.title')}
          label={t('reopen.action')}
          style={styles.button}
          onPress={requestReopening}
        />
        <Button
          variant="danger"
          icon="trash-2"
          title={t('common:delete')}
          label={t('delete.action')}
          style={styles.button}
          onPress={requestDeletion}
        />
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  buttons: { padding: spacing.md },
  button: { flexGrow: 1 },
});
