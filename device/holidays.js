import { getLocales } from "expo-localization";
import index from "../assets/holidaysIndex.json";

// Required on demand: most starts need only the small index.
const bundledFile = () => require("../assets/holidays.json");

export const holidays = {
  /** Changes whenever the bundled file does. */
  edition: () => index.edition,

  deviceRegion: () => getLocales()[0].regionCode,

  /** The most populous part of a country that is offered only in parts. */
  defaultPartOf: (country) => index.defaultParts[country],

  regions: () =>
    Object.entries(bundledFile()).map(([code, { name, otherNames }]) => ({
      code,
      name,
      otherNames,
    })),

  /** Every `{ date, name }` that the file has for a region. */
  read(region) {
    return Object.entries(bundledFile()[region]?.holidays ?? {}).flatMap(([name, dates]) =>
      dates.split(" ").map((date) => ({ date, name })),
    );
  },
};
