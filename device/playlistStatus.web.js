const HAVE_FUTURE_DATA = 3;

/**
 * expo-audio's web playlist reports no errors, says "playing" when autoplay was blocked, and stays
 * "buffering" after a preloaded track. Its audio element knows better.
 */
export function statusOf(playlist) {
  const status = playlist.currentStatus;
  const media = playlist._currentMedia;
  return {
    ...status,
    playing: media.ended ? status.playing : !media.paused,
    isBuffering: !media.ended && media.readyState < HAVE_FUTURE_DATA,
    isLoaded: media.readyState > 0,
    error: media.error,
  };
}
