// The two results that the model takes from the app, because predicting them would copy its code.
// Their rules have their own tests. From then on the model expects them to stay as adopted.
import { readActualData } from '../actualData';
import type { Phone } from '../createPhone';
import { findById } from './data';

/** After a merge: the episodes, and which of its person's episodes holds each entry. */
export function adoptEpisodes({ app, data }: Phone): void {
  const actual = readActualData(app.store.getState());
  data.episodes = actual.episodes;
  data.entries = data.entries.map(entry => ({
    ...entry,
    episodeId: findById(actual.entries, entry.id)?.episodeId,
  }));
}

/** After a dose change or a merge: the added products and the preselections. Only `removableIds` may be gone. */
export function adoptProducts(
  { app, data }: Phone,
  removableIds: string[] = [],
): void {
  const actual = readActualData(app.store.getState());
  const lostProducts = data.products.filter(
    ({ id }) => !findById(actual.products, id) && !removableIds.includes(id),
  );
  expect(lostProducts).toEqual([]);
  data.products = actual.products;
  data.preselections = actual.preselections;
}
