const getDepth = () => window.history.state?.depth ?? 0;

/**
 * Keeps at least one history entry per handler, all at the same URL, so a
 * reload works on any static host. Spare entries are dropped only on Home,
 * because history.go() is asynchronous and would race with the next push.
 */
export const createBackButton = () => {
  const handlers = [];
  let depth = getDepth();
  let isRewinding = false;
  let syncTimeout;

  const syncHistory = () => {
    if (isRewinding) {
      return;
    }
    while (depth < handlers.length) {
      depth += 1;
      window.history.pushState({depth}, '');
    }
    if (handlers.length === 0 && depth > 0) {
      isRewinding = true;
      window.history.go(-depth);
    }
  };

  // Deferred, so that one screen replacing another changes nothing.
  const scheduleSync = () => {
    clearTimeout(syncTimeout);
    syncTimeout = setTimeout(syncHistory);
  };

  window.addEventListener('popstate', () => {
    const isBackPress = !isRewinding && getDepth() < depth;
    depth = getDepth();
    isRewinding = false;
    if (isBackPress) {
      handlers.at(-1)?.();
    }
    scheduleSync();
  });

  return {
    addBackHandler: handler => {
      handlers.push(handler);
      scheduleSync();
      return () => {
        handlers.splice(handlers.indexOf(handler), 1);
        scheduleSync();
      };
    },
  };
};
