export const CORNER = { small: 8, box: 12, card: 16, round: 999 };
