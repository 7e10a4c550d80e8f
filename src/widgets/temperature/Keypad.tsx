import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text, Touchable } from '../../shared/ui';
import { BACKSPACE, DECIMAL_POINT } from './keypadInput';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [DECIMAL_POINT, '0', BACKSPACE],
];

type Props = { onPressKey: (key: string) => void };

export function Keypad({ onPressKey }: Props): ReactElement {
  const { t } = useTranslation('temperature');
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

const styles = StyleSheet.create({
  key: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
