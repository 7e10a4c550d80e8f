import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Drug } from '../../schemas';
import { hues } from '../../theme';
import { Badge } from './Badge';

const PATH_BY_DRUG: Record<Drug, string> = {
  paracetamol: 'M50 0 a50 50 0 1 0 0.01 0 Z',
  ibuprofen:
    'M30 5 H70 a25 25 0 0 1 25 25 V70 a25 25 0 0 1 -25 25 H30 a25 25 0 0 1 -25 -25 V30 a25 25 0 0 1 25 -25 Z',
};

type Props = { drug: Drug; size?: number };

export function DrugBadge({ drug, size = 44 }: Props): ReactElement {
  const { t } = useTranslation('format');
  return (
    <Badge
      path={PATH_BY_DRUG[drug]}
      hue={hues[drug]}
      initial={t(`drugInitial.${drug}`)}
      size={size}
    />
  );
}
