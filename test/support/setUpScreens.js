jest.mock('react-native-safe-area-context', () => {
  const {
    default: library,
  } = require('react-native-safe-area-context/jest/mock');
  const frame = {x: 0, y: 0, width: 390, height: 844};
  const insets = {top: 0, right: 0, bottom: 0, left: 0};
  return {...library, initialWindowMetrics: {frame, insets}};
});
