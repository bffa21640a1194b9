export function profileLabel({ nickname, deletedAt }) {
  return deletedAt ? `${nickname} (deleted)` : nickname;
}
