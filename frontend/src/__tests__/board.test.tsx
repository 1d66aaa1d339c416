import { screen } from '@testing-library/react-native';

import { createEnvironment } from '../../testing/environment';
import { advanceTime, openLink, renderApp } from '../../testing/renderApp';

const stages = [
  { id: 'Lead', kind: 'open' },
  { id: 'Offer', kind: 'open' },
  { id: 'Won', kind: 'won' },
].map((stage, order) => ({ ...stage, order, name: stage.id, probability: 50 }));

async function openBoard(dealCounts) {
  const environment = await createEnvironment();
  const { server } = environment;
  server.saveRecord('pipelines', { id: 'sales', name: 'Sales', stages });
  if (dealCounts) {
    server.documents.set('/pipelines/sales/board', {
      id: 'sales',
      stages: stages.map((stage, index) => ({
        ...stage,
        count: dealCounts[index],
        totals: [],
        deals: [],
        nextCursor: null,
      })),
    });
  }
  await renderApp(environment);
  await openLink('deals');
  await advanceTime();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('opens on the first stage that has deals', async () => {
  await openBoard([0, 2, 1]);
  expect(screen.getByRole('tab', { name: 'Offer', selected: true })).toBeTruthy();
});

it('opens on the first stage when every deal is closed', async () => {
  await openBoard([0, 0, 1]);
  expect(screen.getByRole('tab', { name: 'Lead', selected: true })).toBeTruthy();
});

it('shows no columns when the server refuses the board', async () => {
  await openBoard(undefined);
  expect([screen.getByText('Sales'), screen.queryByText('Lead')]).toEqual([
    expect.anything(),
    null,
  ]);
});
