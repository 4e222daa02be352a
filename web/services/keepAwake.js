let sentinelPromise;

// The keep-awake library does nothing on the web.
export default {
  setKeepAwake: isEnabled => {
    sentinelPromise?.then(sentinel => sentinel?.release());
    // A browser may refuse, for example on a low battery.
    sentinelPromise = isEnabled
      ? navigator.wakeLock?.request('screen').catch(() => null)
      : undefined;
  },
};
