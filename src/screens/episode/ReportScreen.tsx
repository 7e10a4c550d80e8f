import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EpisodeScreenProps, TabRoutes } from '../../shared/navigation';
import {
  BackHeader,
  Button,
  EmptyState,
  Screen,
  ScreenScroll,
  ToastSpacer,
} from '../../shared/ui';
import {
  ReportControls,
  ReportEmptyState,
  ReportFooter,
  ReportPreview,
  useReport,
  useReportSelection,
} from '../../widgets/report';

function NoPeople(): ReactElement {
  const { t } = useTranslation('report');
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  const openProfileForm = (): void =>
    navigation.navigate('PeopleTab', {
      screen: 'ProfileForm',
      params: {},
      initial: false,
    });
  return (
    <ScreenScroll>
      <EmptyState
        icon="file-text"
        title={t('empty.noPeople.title')}
        message={t('empty.noPeople.message')}
        action={
          <Button
            title={t('empty.addPerson')}
            icon="plus"
            onPress={openProfileForm}
          />
        }
      />
    </ScreenScroll>
  );
}

export function ReportScreen({
  route,
}: EpisodeScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation('report');
  const selection = useReportSelection(route.params);
  const report = useReport(selection);
  const { profile } = selection;
  return (
    <Screen header={<BackHeader title={t('title')} />}>
      {profile ? (
        <ReportPreview
          report={report}
          controls={<ReportControls profile={profile} selection={selection} />}
          emptyState={<ReportEmptyState selection={selection} />}
        />
      ) : (
        <NoPeople />
      )}
      {report && <ReportFooter report={report} />}
      <ToastSpacer />
    </Screen>
  );
}
