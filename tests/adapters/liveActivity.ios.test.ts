import { existsSync } from 'node:fs';

import { requireOptionalNativeModule } from 'expo';

import { liveActivity } from '@/lib/adapters/liveActivity';

import { CONTENT } from './liveActivityContent';

// The native module is mocked, so the JavaScript of expo-live-activity runs.
jest.mock('expo', () => {
  const nativeModules = {
    ExpoLiveActivity: {
      startActivity: jest.fn(),
      updateActivity: jest.fn(),
      stopActivity: jest.fn(),
    },
  };
  return { requireOptionalNativeModule: (name) => nativeModules[name] };
});

const nativeModule = requireOptionalNativeModule('ExpoLiveActivity');

function throwNativeError() {
  throw new Error('Native call failed');
}

afterEach(() => {
  Object.values(nativeModule).forEach((nativeMethod) => nativeMethod.mockReset());
});

describe('startActivity', () => {
  test('resolves to the activity id', async () => {
    nativeModule.startActivity.mockReturnValue('activity-1');
    await expect(liveActivity.startActivity(CONTENT)).resolves.toBe('activity-1');
  });

  test('shows the text, a count-up clock, the logo and the hole image', async () => {
    await liveActivity.startActivity(CONTENT);
    const [state] = nativeModule.startActivity.mock.lastCall;
    expect(state).toEqual({
      title: 'Marta leads by 4',
      subtitle: 'Hole 6 of 9 · Tobias deals',
      progressBar: { elapsedTimer: { startDate: 1_800_000_000_000 } },
      imageName: 'logo',
      dynamicIslandImageName: 'hole-6',
    });
  });

  test('links a tap to routePath', async () => {
    await liveActivity.startActivity(CONTENT);
    const [, config] = nativeModule.startActivity.mock.lastCall;
    expect(config.deepLinkUrl).toBe('/game/42');
  });

  test('resolves to null when the system denies the activity', async () => {
    nativeModule.startActivity.mockImplementation(throwNativeError);
    await expect(liveActivity.startActivity(CONTENT)).resolves.toBeNull();
  });
});

describe('updateActivity', () => {
  test('sends the new content to the activity', async () => {
    await liveActivity.updateActivity('activity-1', { ...CONTENT, title: 'Tied' });
    expect(nativeModule.updateActivity).toHaveBeenCalledWith(
      'activity-1',
      expect.objectContaining({ title: 'Tied' }),
    );
  });

  test.each([...'123456789P'])('names a bundled image for hole %s', async (holeLabel) => {
    await liveActivity.updateActivity('activity-1', { ...CONTENT, holeLabel });
    const [, state] = nativeModule.updateActivity.mock.lastCall;
    expect(existsSync(`assets/liveActivity/${state.dynamicIslandImageName}.png`)).toBe(true);
  });

  test('resolves to true while the activity exists', async () => {
    await expect(liveActivity.updateActivity('activity-1', CONTENT)).resolves.toBe(true);
  });

  test('resolves to false for an unknown activity id', async () => {
    nativeModule.updateActivity.mockImplementation(throwNativeError);
    await expect(liveActivity.updateActivity('activity-1', CONTENT)).resolves.toBe(false);
  });
});

describe('endActivity', () => {
  test('stops the activity', async () => {
    await liveActivity.endActivity('activity-1');
    expect(nativeModule.stopActivity).toHaveBeenCalledWith('activity-1', { title: '' });
  });

  test('resolves for an unknown activity id', async () => {
    nativeModule.stopActivity.mockImplementation(throwNativeError);
    await expect(liveActivity.endActivity('activity-1')).resolves.toBeUndefined();
  });
});
