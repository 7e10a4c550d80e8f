import type { ReactElement, ReactNode } from 'react';

import type { ToneName } from '../../shared/theme';
import { Card, IconBadge, type IconName } from '../../shared/ui';
import { BadgeRow } from './BadgeRow';

type Props = {
  icon: IconName;
  tone?: ToneName;
  title: string;
  message: string;
  children: ReactNode;
};

export function ActionCard({
  icon,
  tone,
  title,
  message,
  children,
}: Props): ReactElement {
  return (
    <Card>
      <BadgeRow
        isHeading
        badge={<IconBadge icon={icon} tone={tone} size={44} />}
        title={title}
        descriptions={[message]}
      />
      {children}
    </Card>
  );
}
