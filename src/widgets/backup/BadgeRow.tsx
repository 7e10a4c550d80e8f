import type { ReactElement, ReactNode } from 'react';

import { spacing, useTheme } from '../../shared/theme';
import { Fill, Row, Text } from '../../shared/ui';

type Props = {
  /** Hidden at large text. */
  badge: ReactNode;
  title: string;
  descriptions: string[];
  isHeading?: boolean;
};

export function BadgeRow({
  badge,
  title,
  descriptions,
  isHeading = false,
}: Props): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Row gap={isLargeText ? 0 : spacing.md}>
      {!isLargeText && badge}
      <Fill>
        <Text
          role={isHeading ? 'heading' : undefined}
          variant={isHeading ? 'title' : 'body'}
        >
          {title}
        </Text>
        {descriptions.map(description => (
          <Text key={description} color="textSecondary">
            {description}
          </Text>
        ))}
      </Fill>
    </Row>
  );
}
