export const CORNER = { box: 12, card: 16, round: 999 };
