import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../shared/ui';

type Props = { title: string; description: string };

export function CardHeading({ title, description }: Props): ReactElement {
  return (
    <View>
      <Text role="heading" variant="body">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {description}
      </Text>
    </View>
  );
}
