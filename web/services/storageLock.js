const LOCK_NAME = 'pipkeep-storage';
const SILENCE_TIMEOUT_MS = 1500;
const REQUEST_INTERVAL_MS = 400;

/**
 * One tab at a time owns the storage. A new tab repeats 'request'; the owner
 * answers 'busy' while it saves, then releases the lock or answers 'declined'.
 * A silent owner, such as a frozen tab, has the lock stolen.
 */
export const createStorageLock = () => {
  const channel = new BroadcastChannel(LOCK_NAME);
  let releaseHeldLock = null;
  let ownerListener = null;
  let handleReply = null;

  channel.addEventListener('message', ({data}) => {
    if (data !== 'request') {
      handleReply?.(data);
    } else if (ownerListener) {
      channel.postMessage('busy');
      ownerListener('requested');
    }
  });

  /** Resolves to whether the lock was granted. It is then held until releaseLock or a steal. */
  const requestLock = options =>
    new Promise(resolve => {
      let isGranted = false;
      const holdLock = lock => {
        isGranted = lock !== null;
        resolve(isGranted);
        return isGranted && new Promise(release => (releaseHeldLock = release));
      };
      navigator.locks
        .request(LOCK_NAME, options, holdLock)
        .catch(() => (isGranted ? ownerListener?.('lost') : resolve(false)));
    });

  const requestHandover = async () => {
    const controller = new AbortController();
    let silenceTimeout;
    const restartSilenceTimeout = () => {
      clearTimeout(silenceTimeout);
      silenceTimeout = setTimeout(
        () => controller.abort('silent'),
        SILENCE_TIMEOUT_MS,
      );
    };
    handleReply = reply =>
      reply === 'declined' ? controller.abort(reply) : restartSilenceTimeout();
    restartSilenceTimeout();
    channel.postMessage('request');
    const requestInterval = setInterval(
      () => channel.postMessage('request'),
      REQUEST_INTERVAL_MS,
    );

    const isGranted = await requestLock({signal: controller.signal});
    clearInterval(requestInterval);
    clearTimeout(silenceTimeout);
    handleReply = null;
    return (
      isGranted ||
      (controller.signal.reason === 'silent' && requestLock({steal: true}))
    );
  };

  return {
    /** Resolves to false if the owner declines. */
    acquireLock: async () =>
      (await requestLock({ifAvailable: true})) || requestHandover(),
    releaseLock: () => releaseHeldLock?.(),
    declineRequest: () => channel.postMessage('declined'),
    /** `listener` receives 'requested' or 'lost'. */
    subscribeToLock: listener => {
      ownerListener = listener;
      return () => {
        ownerListener = null;
      };
    },
  };
};
