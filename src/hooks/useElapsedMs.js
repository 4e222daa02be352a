import {useEffect, useReducer} from 'react';
import useServices from './useServices';

/**
 * The milliseconds since `runningSince`, or 0 if it is null. The caller renders
 * again after getDelayMs(elapsedMs), so ticks never pass through the store.
 */
const useElapsedMs = (runningSince, getDelayMs) => {
  const {time} = useServices();
  const [, forceRender] = useReducer(count => count + 1, 0);
  const renderedAt = time.getMonotonicMs();
  const elapsedMs = runningSince === null ? 0 : renderedAt - runningSince;
  useEffect(() => {
    if (runningSince === null) {
      return undefined;
    }
    const timeout = setTimeout(
      forceRender,
      renderedAt + getDelayMs(elapsedMs) - time.getMonotonicMs(),
    );
    return () => clearTimeout(timeout);
  });
  return elapsedMs;
};

export default useElapsedMs;
