// Only Android has a playback service. Elsewhere, sound itself keeps the app running.
export const service = {
  registerTask() {},
  isRunning: () => true,
  hold() {},
  release() {},
};
