import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAdvice } from '../../features/temperatureForm';
import { createStyles, radii, spacing, useTheme } from '../../shared/theme';
import {
  Fill,
  Icon,
  Notice,
  Text,
  Touchable,
  useAnnouncement,
  useSheets,
} from '../../shared/ui';
import { HelpSheet } from '../guidance/HelpSheet';
import { useStatusHeight } from './useStatusHeight';

type Props = {
  advice: SheetAdvice;
  /** Announced with the advice, since a second announcement would interrupt the first. */
  spokenPrefix: string;
};

/** The advice in two short lines, which fit the status row. A tap opens the full text and "When to get help". */
export function ReadingAdvice({ advice, spokenPrefix }: Props): ReactElement {
  const { t } = useTranslation(['temperature', 'guidance']);
  const styles = useStyles();
  const { isLargeText, isNarrow } = useTheme();
  const minHeight = useStatusHeight();
  const { openSheet } = useSheets();
  const { isUrgent, title, detail, message } = advice;
  const color = isUrgent ? 'onGradient' : 'warning';
  const helpTitle = t('guidance:help.title');
  useAnnouncement(`${spokenPrefix} ${message}`);

  function openHelpSheet(): void {
    openSheet(() => (
      <HelpSheet>
        <Notice tone="warning" {...{ isUrgent, message }} />
      </HelpSheet>
    ));
  }

  return (
    <Touchable
      label={`${title} ${detail} ${helpTitle}`}
      style={[styles.banner, isUrgent && styles.urgent, { minHeight }]}
      onPress={openHelpSheet}
    >
      {!isLargeText && !isNarrow && (
        <Icon name="triangle-alert" size={22} color={color} />
      )}
      <Fill>
        <Text variant="body" weight="semibold" color={color}>
          {title}
        </Text>
        <Text variant="caption" color={isUrgent ? color : 'textPrimary'}>
          {detail}
        </Text>
      </Fill>
      {!isLargeText && <Icon name="chevron-right" size={20} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.tones.warning.tint,
  },
  urgent: { backgroundColor: colors.destructiveFill },
}));
