import { useRef, useState } from 'react';

import { useSnackbar } from './useSnackbar';

/** Wraps an async event handler: calls made while it runs are ignored, and a failure is shown. */
export function useAction<Arguments extends unknown[]>(
  handler: (...args: Arguments) => Promise<unknown>,
) {
  const { showError } = useSnackbar();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state update has rendered.
  const isRunningRef = useRef(false);

  function run(...args: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void handler(...args)
      .catch(showError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning };
}
