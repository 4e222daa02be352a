// Rounding each reading, instead of each interval, keeps clock arithmetic exact.
const getMonotonicMs = () => Math.round(performance.now());

export default {
  getMonotonicMs,
  getTime: () => ({
    at: new Date().toISOString(),
    monotonicMs: getMonotonicMs(),
  }),
};
