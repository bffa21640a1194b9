import { getLocales } from "expo-localization";

// Required on demand: most starts have no need of it.
const bundledFile = () => require("../assets/holidays.json");

export const holidays = {
  deviceRegion: () => getLocales()[0].regionCode,

  regions: () => Object.entries(bundledFile()).map(([code, { name }]) => ({ code, name })),

  /** Every `{ date, name }` that the file has for a region. */
  read(region) {
    return Object.entries(bundledFile()[region]?.holidays ?? {}).flatMap(([name, dates]) =>
      dates.split(" ").map((date) => ({ date, name })),
    );
  },
};
