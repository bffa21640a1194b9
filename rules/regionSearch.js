import { nameKey } from "./names";

/** So that "turkiye" finds Türkiye, "U.K." finds UK, and "baden wurttemberg" needs no hyphen. */
function searchKey(text) {
  return nameKey(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f\s.'’–-]/g, "");
}

/** The regions with `search` in one of their names. Those that are called just that come first. */
export function findRegions(regions, search) {
  const wanted = searchKey(search);
  const keysOf = ({ name, otherNames }) => [name, ...otherNames].map(searchKey);
  const found = regions.filter((region) => keysOf(region).some((key) => key.includes(wanted)));
  const isExact = (region) => keysOf(region).includes(wanted);
  return [...found.filter(isExact), ...found.filter((region) => !isExact(region))];
}
