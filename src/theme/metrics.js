export const TOUCH_TARGET = 44;
export const LONG_PRESS_MS = 450;
export const DOUBLE_TAP_MS = 250;
export const BUTTON_HEIGHT = 48;
export const HEADER_HEIGHT = 50;
export const SCREEN_PADDING = 16;
export const CARD_PADDING = 12;
export const SHORT_WINDOW_HEIGHT = 500;
export const CONTENT_MAX_WIDTH = 720;

export const FONTS = {
  regular: 'Poppins-Regular',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};
