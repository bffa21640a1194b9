import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

// Providers label audio in many ways, or not at all, and call every .mp4 and .webm a video.
// A trial load is the real test.
const TYPES = Platform.select({
  android: ["audio/*", "application/ogg", "application/octet-stream", "video/mp4", "video/webm"],
  default: ["*/*"],
});

/** Resolves to the picked `{ uri, name, size, mimeType }`, none if the user cancelled. */
export async function pick() {
  const { assets } = await getDocumentAsync({
    type: TYPES,
    multiple: true,
    base64: false,
    copyToCacheDirectory: false,
  });
  return assets ?? [];
}
