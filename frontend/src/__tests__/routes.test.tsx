/** Runs under both the iOS and the Android preset. */
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { watchView } from '../../testing/accessibility';
import { createEnvironment, createMembership } from '../../testing/environment';
import { advanceTime, openLink, renderApp } from '../../testing/renderApp';
import { createSampleResponse, SAMPLE_ID } from '../../testing/schemaSamples';
import { ErrorState } from '../components/common/ErrorState';
import { SkeletonBar } from '../components/common/SkeletonBar';
import { SkeletonForm } from '../components/common/SkeletonForm';
import { SkeletonList } from '../components/common/SkeletonList';
import { listContributions, screens } from '../features/registry';
import { ALL_ROLES } from '../utils/roles';

/** The path parameters that are not ids. */
const PARAMETERS = {
  'provider-form/:kind': 'provider-form/smtp',
  'reports/:report/deals': 'reports/funnel/deals',
  'reports/activity/records/:kind': 'reports/activity/records/calls',
};

const routes = [
  ...screens,
  ...new Set(ALL_ROLES.flatMap((role) => listContributions('tabs', role))),
];

async function renderRoute({ path, roles }) {
  const environment = await createEnvironment({ memberships: [createMembership(roles[0])] });
  const { adapter, documents } = environment.server;
  let isOpen = path === '';
  if (isOpen) documents.delete('/home');
  environment.services.httpAdapter = (config) => {
    // Samples start with the route, so that the screens underneath stay cheap to render.
    if (isOpen && config.method === 'get' && !documents.has(config.url)) {
      const sample = createSampleResponse(config.url);
      if (sample) documents.set(config.url, sample);
    }
    return adapter(config);
  };
  await renderApp(environment);
  isOpen = true;
  await openLink(PARAMETERS[path] ?? path.replace(/:\w+\??/g, SAMPLE_ID));
  await advanceTime();
}

const logError = jest.spyOn(console, 'error');

beforeEach(() => {
  jest.useFakeTimers();
  logError.mockClear();
});
afterEach(() => jest.clearAllTimers());

it('gives each route its own name and deep link', () => {
  expect(new Set(routes.map(({ name }) => name)).size).toBe(routes.length);
  expect(new Set(routes.map(({ path, roles }) => path + roles)).size).toBe(routes.length);
});

it.each(routes.map((route) => [route.name, route]))(
  'renders %s with data and accessible controls',
  async (_name, route) => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
    await renderRoute(route);
    const content = screen.UNSAFE_getByType(route.getComponent());
    const placeholders = [ErrorState, SkeletonBar, SkeletonForm, SkeletonList].filter(
      (type) => content.findAllByType(type).length > 0,
    );
    expect(placeholders).toEqual([]);
    expect(logError.mock.calls).toEqual([]);
  },
);

it('renders the calendar as a timeline without a screen reader', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);
  // The presets report a font scale of 2, at which the calendar is also a list.
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  await renderRoute(routes.find(({ name }) => name === 'Calendar'));
  // The library's timeline has unlabelled controls, which is why a screen reader gets the list.
  watchView(undefined);
  expect(screen.getByText('10:00')).toBeTruthy();
});
