// The type of liveActivity.ios.ts and liveActivity.android.ts; Metro resolves one of them.
import type { LiveActivityService } from '@/lib/services/types';

export const liveActivity: LiveActivityService;
