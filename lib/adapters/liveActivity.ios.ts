// The game on the Lock Screen and in the Dynamic Island. expo-live-activity is synchronous, and
// throws when Live Activities are switched off or an activity id is unknown.
import * as ExpoLiveActivity from 'expo-live-activity';

import type { LiveActivityContent, LiveActivityService } from '@/lib/services/types';

// Black and gold in both themes, as the Dynamic Island is always black.
const ACTIVITY_STYLE: ExpoLiveActivity.LiveActivityConfig = {
  backgroundColor: '#0F0F13',
  titleColor: '#EBE9DF',
  subtitleColor: '#9F9C8F',
  progressViewTint: '#E6BE57',
  progressViewLabelColor: '#E6BE57',
  padding: 16,
  imagePosition: 'rightStretch',
  imageAlign: 'center',
  imageSize: { width: 48, height: 48 },
};

/** The image names are those of the files in assets/liveActivity. */
function createActivityState(content: LiveActivityContent): ExpoLiveActivity.LiveActivityState {
  return {
    title: content.title,
    subtitle: content.subtitle,
    progressBar: { elapsedTimer: { startDate: content.clockStartedAt } },
    imageName: 'logo',
    dynamicIslandImageName: `hole-${content.holeLabel}`,
  };
}

export const liveActivity: LiveActivityService = {
  startActivity(content) {
    try {
      const activityId = ExpoLiveActivity.startActivity(createActivityState(content), {
        ...ACTIVITY_STYLE,
        deepLinkUrl: content.routePath,
      });
      return Promise.resolve(activityId ?? null);
    } catch {
      return Promise.resolve(null);
    }
  },

  updateActivity(activityId, content) {
    try {
      ExpoLiveActivity.updateActivity(activityId, createActivityState(content));
      return Promise.resolve(true);
    } catch {
      return Promise.resolve(false);
    }
  },

  endActivity(activityId) {
    try {
      // The activity is dismissed immediately, so its final state is never shown.
      ExpoLiveActivity.stopActivity(activityId, { title: '' });
    } catch {
      // The system or the user has already removed the activity.
    }
    return Promise.resolve();
  },
};
