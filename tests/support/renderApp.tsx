// The whole app, with its real router and store, on fake services.
import { getMockContext, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/components/shell/AppProviders';
import { createFakeScannerService } from '@/dev/fakeScanner';

import { LATER_TIME } from './games';
import { waitForTransitions } from './interactions';
import { createStoreServices } from './testStore';

// Loading the routes on import keeps their compilation out of the first test's timeout.
const routeContext = getMockContext('./app');
routeContext.keys().forEach(routeContext);

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => {
  jest.useRealTimers();
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

function createServices(data, overrides) {
  return createStoreServices(data, {
    clock: { getTime: () => Date.now() },
    scanner: createFakeScannerService(),
    shareSheet: {
      shareText: jest.fn().mockResolvedValue(),
      shareViewImage: jest.fn().mockResolvedValue(),
      shareJsonFile: jest.fn().mockResolvedValue(),
    },
    clipboard: { getText: jest.fn().mockResolvedValue(''), setText: jest.fn().mockResolvedValue() },
    filePicker: { pickFile: jest.fn().mockResolvedValue(null) },
    appearance: { setThemePreference: jest.fn() },
    ...overrides,
  });
}

async function launchApp(services, path) {
  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await waitForTransitions();
  return services;
}

/**
 * Starts the app with `data` in storage, and returns its services. With a `path` of null, the
 * router asks the system for the launch link.
 */
export function renderApp(data = {}, { path = '/', ...serviceOverrides } = {}) {
  jest.useFakeTimers({ now: LATER_TIME });
  return launchApp(createServices(data, serviceOverrides), path);
}

/** Closes the app and starts it again on the same `services`. */
export function restartApp(services, path = '/') {
  screen.unmount();
  return launchApp(services, path);
}

export function renderScorecard(game, serviceOverrides = {}) {
  return renderApp({ games: [game] }, { path: `/game/${game.id}`, ...serviceOverrides });
}

export function renderResult(game) {
  return renderApp({ games: [game] }, { path: `/game/${game.id}/result` });
}
