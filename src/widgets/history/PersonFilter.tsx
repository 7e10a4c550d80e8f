import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { selectProfiles, useAppSelector } from '../../features/store';
import { SCREEN_GUTTER, spacing, useTheme } from '../../shared/theme';
import { SegmentedControl, SelectField } from '../../shared/ui';
import { usePersonPicker } from '../common/usePersonPicker';

/** No profile id can equal this, because an id contains a hyphen. */
export const EVERYONE = 'everyone';

const MAX_SEGMENT_COUNT = 4;
const MEAN_GLYPH_WIDTH = 8.4;

type Props = {
  /** A profile id, or `EVERYONE`. */
  value: string;
  onChange: (value: string) => void;
};

/** Segments while every name fits on one line, otherwise a searchable picker. Nothing for one person. */
export function PersonFilter({ value, onChange }: Props): ReactElement | null {
  const { t } = useTranslation('history');
  const { fontScale, isLargeText } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const profiles = useAppSelector(selectProfiles);
  const pickPerson = usePersonPicker();
  if (profiles.length < 2) {
    return null;
  }

  const label = t('filter.label');
  const everyone = { value: EVERYONE, title: t('filter.everyone') };
  const segments = [
    everyone,
    ...profiles.map(({ id, name }) => ({ value: id, title: name })),
  ];
  const titleWidth =
    (windowWidth - 2 * SCREEN_GUTTER) / segments.length - 2 * spacing.sm;
  const doTitlesFit = segments.every(
    ({ title }) => title.length * MEAN_GLYPH_WIDTH * fontScale <= titleWidth,
  );
  if (segments.length <= MAX_SEGMENT_COUNT && doTitlesFit && !isLargeText) {
    return <SegmentedControl {...{ label, segments, value, onChange }} />;
  }

  async function openPicker(): Promise<void> {
    const pickedValue = await pickPerson({
      title: label,
      selectedValue: value,
      firstOption: everyone,
    });
    if (pickedValue) {
      onChange(pickedValue);
    }
  }

  return (
    <SelectField
      isOnCanvas
      isLabelHidden
      label={label}
      icon={value === EVERYONE ? 'users' : 'user'}
      value={segments.find(segment => segment.value === value)?.title ?? null}
      onPress={openPicker}
    />
  );
}
