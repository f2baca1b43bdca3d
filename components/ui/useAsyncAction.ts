import { useState } from 'react';

type AsyncStatus = 'idle' | 'running' | 'succeeded' | 'failed';

/** Returns the status of the last run of `action`, and a function that runs it. */
export function useAsyncAction(action: () => Promise<void>): [AsyncStatus, () => void] {
  const [status, setStatus] = useState<AsyncStatus>('idle');

  function runAction() {
    setStatus('running');
    action().then(
      () => setStatus('succeeded'),
      () => setStatus('failed'),
    );
  }

  return [status, runAction];
}
