import Library from "../components/LibraryScreen/Library";

export default function LibraryScreen() {
  return <Library />;
}
