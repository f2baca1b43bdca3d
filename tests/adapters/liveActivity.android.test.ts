import { liveActivity } from '@/lib/adapters/liveActivity';
import { GameNotification } from '@/modules/game-notification';

import { CONTENT } from './liveActivityContent';

jest.mock('@/modules/game-notification', () => ({
  GameNotification: {
    postNotification: jest.fn(),
    updateNotification: jest.fn(),
    cancelNotification: jest.fn(),
  },
}));

// The constants of a store build, from which expo-linking reads the URL scheme.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: jest.requireActual('@/app.config').default },
}));

const NATIVE_ERROR = new Error('The react context has been lost');

beforeAll(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => {
  Object.values(GameNotification).forEach((nativeMethod) => nativeMethod.mockReset());
});

describe('startActivity', () => {
  test('posts the text, the start of the chronometer and a deep link to routePath', async () => {
    await liveActivity.startActivity(CONTENT);
    expect(GameNotification.postNotification).toHaveBeenCalledWith({
      title: 'Marta leads by 4',
      text: 'Hole 6 of 9 · Tobias deals',
      clockStartedAt: 1_800_000_000_000,
      url: 'lownine:///game/42',
    });
  });

  test('resolves to the notification tag', async () => {
    GameNotification.postNotification.mockResolvedValue('tag-1');
    await expect(liveActivity.startActivity(CONTENT)).resolves.toBe('tag-1');
  });

  test('resolves to null when notifications are disabled', async () => {
    GameNotification.postNotification.mockResolvedValue(null);
    await expect(liveActivity.startActivity(CONTENT)).resolves.toBeNull();
  });

  test('resolves to null when the native call fails', async () => {
    GameNotification.postNotification.mockRejectedValue(NATIVE_ERROR);
    await expect(liveActivity.startActivity(CONTENT)).resolves.toBeNull();
  });
});

describe('updateActivity', () => {
  test('sends the new content to the notification', async () => {
    await liveActivity.updateActivity('tag-1', { ...CONTENT, title: 'Tied' });
    expect(GameNotification.updateNotification).toHaveBeenCalledWith(
      'tag-1',
      expect.objectContaining({ title: 'Tied' }),
    );
  });

  test('resolves to true while the notification exists', async () => {
    GameNotification.updateNotification.mockResolvedValue(true);
    await expect(liveActivity.updateActivity('tag-1', CONTENT)).resolves.toBe(true);
  });

  test('resolves to false when the notification no longer exists', async () => {
    GameNotification.updateNotification.mockResolvedValue(false);
    await expect(liveActivity.updateActivity('tag-1', CONTENT)).resolves.toBe(false);
  });

  test('resolves to false when the native call fails', async () => {
    GameNotification.updateNotification.mockRejectedValue(NATIVE_ERROR);
    await expect(liveActivity.updateActivity('tag-1', CONTENT)).resolves.toBe(false);
  });
});

describe('endActivity', () => {
  test('cancels the notification', async () => {
    await liveActivity.endActivity('tag-1');
    expect(GameNotification.cancelNotification).toHaveBeenCalledWith('tag-1');
  });

  test('resolves when the native call fails', async () => {
    GameNotification.cancelNotification.mockRejectedValue(NATIVE_ERROR);
    await expect(liveActivity.endActivity('tag-1')).resolves.toBeUndefined();
  });
});
