import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useTheme } from '../../shared/theme';
import { Button, IconButton } from '../../shared/ui';

type Props = { style?: StyleProp<ViewStyle>; onPress: () => void };

/** For a screen's header. At large text it is an icon, which leaves the row to the title. */
export function ReportButton({ style, onPress }: Props): ReactElement {
  const title = useTranslation('history').t('report');
  return useTheme().isLargeText ? (
    <IconButton
      icon="file-text"
      color="accent"
      label={title}
      onPress={onPress}
    />
  ) : (
    <Button variant="tinted" icon="file-text" {...{ title, style, onPress }} />
  );
}
