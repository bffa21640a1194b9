export const LIMITS = {
  nicknameLength: 20,
  nameLength: 200,
  tracks: 3000,
  schedules: 150,
  listEntries: 15000,
  // Android writes a larger value without complaint, and then cannot read it back.
  valueBytes: 1_900_000,
};
