import {
  type ReactElement,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EnteredReading } from '../../features/temperature';
import type { SheetAdvice } from '../../features/temperatureForm';
import {
  ScrollIntoViewContext,
  Tag,
  Text,
  useAnnouncement,
} from '../../shared/ui';
import { useBandAppearance } from '../common/temperatureBands';
import { ReadingAdvice } from './ReadingAdvice';
import { useStatusHeight } from './useStatusHeight';

type Props = {
  isEmpty: boolean;
  spokenValue: string;
  /** Null while the value is incomplete or invalid. */
  reading: EnteredReading | null;
  advice: SheetAdvice | null;
  error?: string;
  submitCount: number;
};

type BandTagProps = { celsius: number; spokenValue: string };

function BandTag({ celsius, spokenValue }: BandTagProps): ReactElement {
  const band = useBandAppearance(celsius);
  useAnnouncement(`${spokenValue}, ${band.title}`);
  return <Tag {...band} />;
}

/** The error, advice or band of the typed value. */
export function ReadingStatus({
  isEmpty,
  spokenValue,
  reading,
  advice,
  error,
  submitCount,
}: Props): ReactElement {
  const { t } = useTranslation('temperature');
  const minHeight = useStatusHeight();
  const viewRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);

  useAnnouncement(error);
  // Unlike `Field`, this scrolls only on Save. Scrolling on a key would move the keypad.
  const scrollToError = useEffectEvent(() => {
    if (error && viewRef.current) {
      scrollIntoView?.(viewRef.current);
    }
  });
  useEffect(() => scrollToError(), [submitCount]);

  if (advice && !error) {
    return <ReadingAdvice advice={advice} spokenPrefix={`${spokenValue}.`} />;
  }
  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={[styles.status, { minHeight }]}
    >
      {error && (
        <Text variant="caption" weight="medium" color="danger" isCentered>
          {error}
        </Text>
      )}
      {reading && (
        <BandTag celsius={reading.celsius} spokenValue={spokenValue} />
      )}
      {isEmpty && !error && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('sheet.prompt')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', justifyContent: 'center' },
});
