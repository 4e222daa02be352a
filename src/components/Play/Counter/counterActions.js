export const ACTIONS_BY_KEY = {
  ArrowUp: 'increment',
  ArrowRight: 'increment',
  '+': 'increment',
  ArrowDown: 'decrement',
  ArrowLeft: 'decrement',
  '-': 'decrement',
  PageUp: 'swipeUp',
  PageDown: 'swipeDown',
  Enter: 'activate',
  ' ': 'activate',
  '*': 'double',
  '/': 'halve',
};

/** The screen-reader equivalents of the counter's gestures. */
export const listAccessibilityActions = (t, {tapStep, swipeStep}, canScale) => [
  {name: 'activate', label: t('counter.enterValue')},
  ...(swipeStep === tapStep ? [] : ['swipeUp', 'swipeDown']).map(name => ({
    name,
    label: t(`counter.${name}`, {amount: swipeStep}),
  })),
  ...(canScale ? ['double', 'halve'] : []).map(name => ({
    name,
    label: t(`counter.${name}`),
  })),
];
