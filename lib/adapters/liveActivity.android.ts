// The game on the lock screen and in the status bar, as an ongoing notification.
import { createURL } from 'expo-linking';

import type { LiveActivityContent, LiveActivityService } from '@/lib/services/types';
import { GameNotification, type NotificationContent } from '@/modules/game-notification';

function createNotificationContent(content: LiveActivityContent): NotificationContent {
  return {
    title: content.title,
    text: content.subtitle,
    clockStartedAt: content.clockStartedAt,
    url: createURL(content.routePath),
  };
}

export const liveActivity: LiveActivityService = {
  async startActivity(content) {
    try {
      return await GameNotification.postNotification(createNotificationContent(content));
    } catch (error) {
      console.warn('postNotification failed', error);
      return null;
    }
  },

  async updateActivity(activityId, content) {
    try {
      return await GameNotification.updateNotification(
        activityId,
        createNotificationContent(content),
      );
    } catch (error) {
      console.warn(`updateNotification failed for activityId ${activityId}`, error);
      return false;
    }
  },

  async endActivity(activityId) {
    try {
      await GameNotification.cancelNotification(activityId);
    } catch (error) {
      console.warn(`cancelNotification failed for activityId ${activityId}`, error);
    }
  },
};
