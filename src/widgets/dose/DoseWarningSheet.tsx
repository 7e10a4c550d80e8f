import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  describeViolations,
  type DoseDraft,
  type DoseSheetRequest,
  selectDoseReview,
} from '../../features/doseForm';
import { useAppSelector } from '../../features/store';
import type { FlagReason } from '../../shared/schemas';
import {
  Button,
  Notice,
  PromptSheet,
  Text,
  useAnnouncement,
  useHasDoubleTapExpired,
} from '../../shared/ui';
import { WaitPill } from '../common/WaitPill';

type Props = {
  draft: DoseDraft;
  request: DoseSheetRequest;
  /** Receives the reasons that the user overrode, or `undefined` for "Go back". */
  onDone: (acceptedReasons: FlagReason[] | undefined) => void;
};

/** The blocking warning. It follows the clock, and closes once no reason is left. */
export function DoseWarningSheet({
  draft,
  request,
  onDone,
}: Props): ReactElement | null {
  const { t } = useTranslation('dose');
  // Unlike the prompt's guard against touches, this also stops a screen reader's repeated activation.
  const canOverride = useHasDoubleTapExpired();
  const review = useAppSelector(state =>
    selectDoseReview(state, draft, request),
  );
  const violations = review && describeViolations(review);
  const isResolved = violations === null;
  const urgentMessage = review?.assessment.isUrgent
    ? t('warning.urgent', { name: review.profile.name })
    : null;

  useEffect(() => {
    if (isResolved) {
      onDone(undefined);
    }
  }, [isResolved, onDone]);
  // The first text only: the elapsed time in it changes every minute.
  const [announcement] = useState(
    violations &&
      [`${violations.title}.`, ...violations.paragraphs, urgentMessage]
        .filter(Boolean)
        .join(' '),
  );
  useAnnouncement(announcement);

  if (!review || !violations) {
    return null;
  }
  const { lastDoseAtMs, nextAllowedAtMs } = review.status;
  return (
    <PromptSheet
      icon="triangle-alert"
      tone="danger"
      title={violations.title}
      message={violations.paragraphs.join('\n\n')}
      buttons={
        <>
          <Button
            title={t('warning.goBack')}
            onPress={() => onDone(undefined)}
          />
          <Button
            variant="danger"
            title={t('warning.logAnyway')}
            isDisabled={!canOverride}
            onPress={() => onDone(review.assessment.reasons)}
          />
        </>
      }
    >
      {urgentMessage && (
        <Notice
          isUrgent
          icon="phone"
          title={t('warning.urgentTitle')}
          message={urgentMessage}
        />
      )}
      {lastDoseAtMs !== null && nextAllowedAtMs !== null && (
        <>
          {review.isAlreadyGiven && (
            <Text variant="caption" color="textSecondary" isCentered>
              {t('warning.countingThisDose')}
            </Text>
          )}
          <WaitPill {...{ lastDoseAtMs, nextAllowedAtMs }} />
        </>
      )}
      {!urgentMessage && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('warning.alreadyGiven')}
        </Text>
      )}
    </PromptSheet>
  );
}
