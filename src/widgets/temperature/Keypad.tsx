import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BACKSPACE, DECIMAL_POINT } from '../../features/temperatureForm';
import { createStyles, radii } from '../../shared/theme';
import { Icon, Row, Text, Touchable } from '../../shared/ui';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [DECIMAL_POINT, '0', BACKSPACE],
];

type Props = { onPressKey: (key: string) => void };

export function Keypad({ onPressKey }: Props): ReactElement {
  const { t } = useTranslation('temperature');
  const styles = useStyles();
  const labelsByKey: Record<string, string> = {
    [DECIMAL_POINT]: t('sheet.decimalPoint'),
    [BACKSPACE]: t('sheet.backspace'),
  };
  return (
    <View>
      {KEY_ROWS.map((keys, rowIndex) => (
        <Row key={rowIndex} gap={0}>
          {keys.map(key => (
            <Touchable
              key={key}
              label={labelsByKey[key] ?? key}
              style={styles.key}
              pressedStyle={styles.pressedKey}
              onPress={() => onPressKey(key)}
            >
              {key === BACKSPACE ? (
                <Icon name="delete" />
              ) : (
                <Text variant="heading" weight="medium">
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  // The thumb covers the digit, so the whole key shows the press.
  pressedKey: { backgroundColor: colors.progressTrack },
}));
