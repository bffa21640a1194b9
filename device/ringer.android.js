import { getRingerMode, getVolume, RINGER_MODE } from "react-native-volume-manager";

export const ringer = {
  isReadable: true,
  isSilenced: async () => (await getRingerMode()) !== RINGER_MODE.normal,
  isMediaMuted: async () => (await getVolume()).volume === 0,
};
