import EmptyState from "../../ui/EmptyState";

export default function NoTracks() {
  return (
    <EmptyState
      icon="musical-notes-outline"
      title="Add audio files from your phone"
      message="MP3, M4A, AAC, WAV and OGG all work. Nothing is uploaded."
    />
  );
}
