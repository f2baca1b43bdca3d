import type { Clock } from '@/lib/services/types';

export const clock: Clock = { getTime: () => Date.now() };
