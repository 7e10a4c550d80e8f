import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { ToneName } from '../../theme';
import { Button, type ButtonVariant } from '../controls/Button';
import type { IconName } from '../icons';
import { useSheets } from './contexts';
import { PromptSheet } from './PromptSheet';

type PromptContent = {
  title: string;
  message: string;
  icon?: IconName;
  /** Shown between the message and the buttons. */
  details?: ReactNode;
};

export type Question<Answer> = PromptContent & {
  tone?: ToneName;
  answers: { value: Answer; title: string; variant: ButtonVariant }[];
};

export type Confirmation = PromptContent & {
  confirmTitle: string;
  cancelTitle?: string;
};

type AskQuestion = <Answer>(
  question: Question<Answer>,
) => Promise<Answer | undefined>;

/** Returns a function that resolves with the chosen answer, or `undefined` on dismissal. */
export function useQuestion(): AskQuestion {
  const { openSheet } = useSheets();
  return useCallback<AskQuestion>(
    ({
      title,
      message,
      icon = 'circle-question-mark',
      tone = 'warning',
      details,
      answers,
    }) =>
      openSheet(close => (
        <PromptSheet
          {...{ title, message, icon, tone }}
          buttons={answers.map(answer => (
            <Button
              key={answer.title}
              title={answer.title}
              variant={answer.variant}
              onPress={() => close(answer.value)}
            />
          ))}
        >
          {details}
        </PromptSheet>
      )),
    [openSheet],
  );
}

/** Returns a function that asks before a destructive action. Cancelling is the primary button. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const askQuestion = useQuestion();
  return useCallback(
    async ({
      confirmTitle,
      cancelTitle = t('cancel'),
      icon = 'trash-2',
      ...content
    }) => {
      const isConfirmed = await askQuestion({
        ...content,
        icon,
        tone: 'danger',
        answers: [
          { value: false, title: cancelTitle, variant: 'primary' },
          { value: true, title: confirmTitle, variant: 'danger' },
        ],
      });
      return isConfirmed === true;
    },
    [askQuestion, t],
  );
}

export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        icon: 'pencil',
        confirmTitle: t('discard.confirm'),
        cancelTitle: t('discard.cancel'),
      }),
    [confirm, t],
  );
}
