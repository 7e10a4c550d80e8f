import { createRequiredContext } from '../../shared/react/createRequiredContext';
import type { Persistence } from './createPersistence';

export const [PersistenceContext, usePersistence] =
  createRequiredContext<Persistence>('PersistenceContext');
