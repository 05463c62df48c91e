export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 };

export const RADIUS = { card: 6, input: 7, panel: 10, button: 12, dialog: 16, fab: 18, sheet: 20 };

export const TOUCH_TARGET = 44;
export const CAMERA_BUTTON_SIZE = 56;

// Room at the end of a list, so that its last row scrolls clear of the camera button.
export const LIST_END_SPACE = CAMERA_BUTTON_SIZE + SPACE.xxl;

// How far text may follow the system's size where it shares one line with fixed things.
// Paper cuts a field's raised label off 6 points above the outline, so that label cannot grow.
export const MAX_TEXT_SCALE = { fieldLabel: 1, header: 1.3, caption: 1.4, field: 1.5 };

export const PHOTO_RATIO = 4 / 3;
export const PHONE_WIDTH = 480;
