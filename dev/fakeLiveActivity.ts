import type { LiveActivityContent, LiveActivityService } from '@/lib/services/types';

export interface FakeLiveActivityService extends LiveActivityService {
  /** The content of the running activities, by activity id. */
  readonly activities: Map<string, LiveActivityContent>;
}

export function createFakeLiveActivityService({ isDenied = false } = {}): FakeLiveActivityService {
  const activities = new Map<string, LiveActivityContent>();
  let startCount = 0;
  return {
    activities,
    startActivity: (content) => {
      if (isDenied) return Promise.resolve(null);
      startCount += 1;
      const activityId = `activity-${startCount}`;
      activities.set(activityId, content);
      return Promise.resolve(activityId);
    },
    updateActivity: (activityId, content) => {
      const isRunning = activities.has(activityId);
      if (isRunning) activities.set(activityId, content);
      return Promise.resolve(isRunning);
    },
    endActivity: (activityId) => {
      activities.delete(activityId);
      return Promise.resolve();
    },
  };
}
