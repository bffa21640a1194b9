export const GAP = { hair: 2, tight: 4, small: 8, gutter: 12, medium: 16, large: 24 };

export const TOUCH_SIZE = 48;
export const WIDEST_PAGE = 560;
