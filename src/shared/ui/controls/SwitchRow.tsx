import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { createStyles, durations, radii } from '../../theme';
import type { IconName } from '../icons';
import { ListRow } from '../layout/ListRow';

const THUMB_DIAMETER = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

type Props = {
  title: string;
  description?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: Props): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: durations.fast,
        }),
      },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: THUMB_DIAMETER + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
    backgroundColor: colors.iconMuted,
  },
  trackOn: { backgroundColor: colors.buttonGradient[1] },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radii.round,
    backgroundColor: colors.onGradient,
  },
}));
