import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { SOURCES } from './sources';

test('the app lists the sources that docs/dosing-rules.md cites', () => {
  const markdown = readFileSync(
    join(__dirname, '../../../docs/dosing-rules.md'),
    'utf8',
  );
  expect(SOURCES.map(({ url }) => url)).toEqual(
    markdown.match(/https:\/\/[^)]+/g),
  );
});
