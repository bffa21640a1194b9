import { formatCount } from "./format";

export function describeAdded({ added, cancelled }) {
  return `${formatCount(added, "track")} added${cancelled ? " before you cancelled" : ""}`;
}

export function describeKnown({ mended, duplicates }) {
  const lines = [
    mended > 0 && `Found again: ${formatCount(mended, "track")}.`,
    duplicates > 0 && `Already in the library: ${formatCount(duplicates, "file")}.`,
  ];
  return lines.filter(Boolean).join(" ");
}

export function describeFailure({ name, problem }) {
  return `“${name}” wasn't added: ${problem}.`;
}
