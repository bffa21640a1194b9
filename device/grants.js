// iOS hands over a temporary copy of a picked file, so there is nothing to keep access to.
export const grants = { take: () => false, count: () => 0, release() {} };
