export const MAX_BUTTON_COUNT = 10;
export const MAX_TRANSPARENCY = 100;
export const MAX_BLUR = 25;
export const MAX_CORNER_RADIUS = 32;
export const MAX_CONFIG_NAME_LENGTH = 60;
export const MAX_HISTORY_COUNT = 200;
export const MAX_RECENT_USE_COUNT = 200;
export const MAX_QUERY_LENGTH = 2000;
