// Neither iOS nor a browser lets an app read the ringer, so every schedule plays there.
export const ringer = {
  isReadable: false,
  isSilenced: async () => false,
  isMediaMuted: async () => false,
};
