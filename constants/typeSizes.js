export const TYPE_SIZE = { note: 13, body: 15, title: 16, heading: 20, figure: 64 };
