import type { ReactElement, ReactNode } from 'react';

import { createStyles } from '../../shared/theme';
import { Card } from '../../shared/ui';

type Props = { children: ReactNode };

/** A card that stays visible on a sheet, which has the card's own colour. */
export function OutlinedCard({ children }: Props): ReactElement {
  return <Card style={useStyles().card}>{children}</Card>;
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderWidth: 1, borderColor: colors.progressTrack },
}));
