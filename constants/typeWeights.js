export const TYPE_WEIGHT = { plain: "400", firm: "600", heavy: "700" };
