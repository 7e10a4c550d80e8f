import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../testing/renderApp';

test('accepting the disclaimer shows the tabs', async () => {
  await renderApp();
  await press('I understand');
  expect(screen.getByRole('tab', { name: 'People' })).toBeSelected();
});
