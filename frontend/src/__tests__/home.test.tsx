import { screen } from '@testing-library/react-native';

import { createEnvironment } from '../../testing/environment';
import { advanceTime, renderApp } from '../../testing/renderApp';
import { meetingsResource } from '../resources/meetings';

function createMeeting(title, day, hour) {
  return {
    ...meetingsResource.defaults,
    id: title,
    title,
    hostId: 'user-1',
    startAt: new Date(2027, 0, day, hour).toISOString(),
    endAt: new Date(2027, 0, day, hour + 1).toISOString(),
  };
}

async function openHome(upcomingMeetings) {
  const environment = await createEnvironment();
  const { documents } = environment.server;
  documents.set('/home', { ...documents.get('/home'), upcomingMeetings });
  await renderApp(environment);
  await advanceTime();
}

const listHeadingsAndMeetings = () =>
  screen.getAllByText(/^(Today|Hot leads|Meetings|Visit \d)$/).map(({ props }) => props.children);

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 9) }));
afterEach(() => jest.clearAllTimers());

it("lists today's meetings under Today, and later ones under Meetings", async () => {
  await openHome([createMeeting('Visit 1', 11, 14), createMeeting('Visit 2', 12, 9)]);
  expect(listHeadingsAndMeetings()).toEqual([
    'Today',
    'Visit 1',
    'Hot leads',
    'Meetings',
    'Visit 2',
  ]);
});

it("lists today's fourth meeting under Meetings", async () => {
  await openHome([1, 2, 3, 4].map((index) => createMeeting(`Visit ${index}`, 11, 10 + index)));
  expect(listHeadingsAndMeetings().slice(-2)).toEqual(['Meetings', 'Visit 4']);
});

it('shows no empty state under Today on a day with only a meeting', async () => {
  await openHome([createMeeting('Visit 1', 11, 14)]);
  expect(screen.queryByText('Nothing due today')).toBeNull();
});
