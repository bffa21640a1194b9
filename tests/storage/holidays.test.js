import { createHash } from "node:crypto";
import holidayFile from "../../assets/holidays.json";
import index from "../../assets/holidaysIndex.json";
import { addDays } from "../../rules/calendar";
import { findRegions } from "../../rules/regionSearch";
import { familyWith } from "../support/family.mjs";
import { storedValue } from "../support/phone/scenario.mjs";

const plan = { skipHolidays: true, end: "07:01" };

const daysPlayed = (family) => Object.keys(family.results().listened.Mina);
const statusOn = ({ phone }, today) =>
  phone.use((app) => app.holidayStatus(app.store.get(), app.device, today));
const chooseRegion = ({ phone }, holidayRegion) =>
  phone.use((app) => app.saveSettings(app, { holidayRegion }));

test("the new year's holidays apply with nobody opening the app, from one read a year", async () => {
  const family = await familyWith({ from: "2027-12-30T00:00:00+09:00", region: "KR", plan });
  await family.until(Date.parse("2028-01-03T12:00:00+09:00"));
  expect(daysPlayed(family)).toEqual(["2027-12-30", "2027-12-31", "2028-01-02", "2028-01-03"]);
  expect(family.phone.holidayFileReads).toBe(2);
});

test("another region replaces the public holidays, and keeps the manual ones", async () => {
  const family = await familyWith({ from: "2027-02-28T00:00:00+09:00", region: "KR", plan });
  await family.at(family.phone.timeline.now, "addHoliday", { date: "2027-03-02" });
  await chooseRegion(family, "FR");
  await family.until(Date.parse("2027-03-02T12:00:00+09:00"));
  expect(daysPlayed(family)).toEqual(["2027-02-28", "2027-03-01"]);
  expect(await statusOn(family, "2027-03-02")).toBe("11 public holidays in 2027");
});

test("when the file cannot be read, the saved holidays still count and Settings says so", async () => {
  const family = await familyWith({ from: "2027-03-01T00:00:00+09:00", region: "KR", plan });
  family.phone.holidayFile = () => JSON.parse("{");
  await chooseRegion(family, "FR");
  expect(await statusOn(family, "2027-03-01")).toBe("Using saved holidays");
  expect(await family.soundAt(Date.parse("2027-03-01T07:00:01+09:00"))).toBeNull();
});

test.each([
  ["AQ", "2027"],
  ["KR", "2033"],
])("Settings says that %s has no data for %s", async (region, year) => {
  const family = await familyWith({ from: `${year}-06-01T00:00:00Z`, region, plan });
  expect(await statusOn(family, `${year}-06-01`)).toContain(
    `No holiday data for this region in ${year}`,
  );
});

test("a new edition of the file replaces the cache, and is then not read again", async () => {
  const family = await familyWith({ region: "KR", plan });
  const { phone } = family;
  const settings = { ...storedValue(phone, "Settings"), holidaysFetchedEdition: "an older one" };
  phone.keyValue.values.set("Settings", JSON.stringify(settings));
  phone.holidayFile = () => ({ KR: { holidays: { "A new holiday": "2027-01-05" } } });
  phone.holidayFileReads = 0;
  await family.until([2, "12:00"]);
  expect(daysPlayed(family)).toEqual(["2027-01-04", "2027-01-06"]);
  expect(phone.holidayFileReads).toBe(1);
});

test("a cache that was damaged is made again", async () => {
  const family = await familyWith({ from: "2027-02-28T00:00:00+09:00", region: "KR", plan });
  family.phone.keyValue.values.set("Holiday", "{");
  await family.until(Date.parse("2027-03-02T12:00:00+09:00"));
  expect(daysPlayed(family)).toEqual(["2027-02-28", "2027-03-02"]);
});

test("while the settings cannot be read, the chosen region's holidays stay", async () => {
  const family = await familyWith({ from: "2027-02-28T00:00:00+09:00", region: "FR", plan });
  await chooseRegion(family, "KR");
  family.phone.keyValue.failRead = (key) => key === "Settings";
  await family.until(Date.parse("2027-03-02T12:00:00+09:00"));
  expect(daysPlayed(family)).toEqual(["2027-02-28", "2027-03-02"]);
});

test.each([
  ["GB", "2027-08-30", "the summer bank holiday"],
  ["CA", "2027-10-11", "Thanksgiving"],
  ["IN", "2027-10-29", "Diwali"],
  ["KR", "2027-05-03", "the substitute for Labour Day"],
  ["DE", "2027-11-01", "All Saints' Day"],
  ["AU", "2027-10-04", "Labour Day"],
  ["ES", "2027-03-01", "the Monday after Andalusia Day"],
])("a phone in %s is silent on %s, %s", async (region, date) => {
  const family = await familyWith({ from: `${date}T00:00:00+09:00`, region, plan });
  await family.until(Date.parse(`${addDays(date, 1)}T12:00:00+09:00`));
  expect(daysPlayed(family)).toEqual([addDays(date, 1)]);
});

test.each([
  ["GB", "2027-08-02"],
  ["GB-SCT", "2027-08-30"],
])("with %s chosen, of the two August holidays it plays on %s", async (region, played) => {
  const family = await familyWith({
    from: "2027-08-01T00:00:00+09:00",
    region: "KR",
    plan: { ...plan, days: ["Mon"] },
  });
  await chooseRegion(family, region);
  await family.until(Date.parse("2027-08-31T00:00:00+09:00"));
  expect(daysPlayed(family).filter((date) => /-(02|30)$/.test(date))).toEqual([played]);
});

describe("the bundled file", () => {
  const datesIn = (region) =>
    Object.values(holidayFile[region].holidays).flatMap((dates) => dates.split(" "));

  test("covers 2027 through 2032, with every day of a long holiday", () => {
    const years = Object.keys(holidayFile)
      .flatMap(datesIn)
      .map((date) => date.slice(0, 4));
    expect([...new Set(years)].sort()).toEqual(["2027", "2028", "2029", "2030", "2031", "2032"]);
    expect(datesIn("JP")).toEqual(expect.arrayContaining(["2027-05-03", "2027-05-04"]));
    expect(datesIn("TH")).toEqual(
      expect.arrayContaining(["2027-04-13", "2027-04-14", "2027-04-15"]),
    );
  });

  test("does not count Sweden's ordinary Sundays", () => {
    expect(datesIn("SE")).toContain("2027-03-28");
    expect(datesIn("SE")).not.toContain("2027-01-10");
  });

  test("is the edition that its index names, and has each default part", () => {
    const digest = createHash("sha256").update(JSON.stringify(holidayFile)).digest("hex");
    expect(digest.slice(0, 12)).toBe(index.edition);
    expect(Object.keys(holidayFile)).toEqual(
      expect.arrayContaining(Object.values(index.defaultParts)),
    );
  });

  test.each([
    ["USA", "United States"],
    ["u.s.", "United States"],
    ["UK", "United Kingdom – England"],
    ["England", "United Kingdom – England"],
    ["turkiye", "Türkiye"],
    ["Bayern", "Germany – Bavaria"],
  ])("a search for %s finds %s first", (search, name) => {
    expect(findRegions(Object.values(holidayFile), search)[0].name).toBe(name);
  });
});

describe("a manual holiday of several days", () => {
  const add = ({ phone }, ...dates) => phone.use((app) => app.addManualHoliday(app, ...dates));
  const entries = ({ phone }) => phone.use((app) => app.manualHolidaysOf(app.store.get()));

  test("is one entry, however often it is added, and silences its first day to its last", async () => {
    const family = await familyWith({ plan });
    await add(family, "2027-01-05", "2027-01-07");
    await add(family, "2027-01-05", "2027-01-07");
    expect(await entries(family)).toMatchObject([
      { first: "2027-01-05", last: "2027-01-07", days: 3 },
    ]);
    await family.until([4, "12:00"]);
    expect(daysPlayed(family)).toEqual(["2027-01-04", "2027-01-08"]);
  });

  test("is removed whole, and leaves the days that other entries have", async () => {
    const family = await familyWith({ plan });
    await add(family, "2027-01-04", "2027-01-07");
    await add(family, "2027-01-05");
    await add(family, "2027-01-07", "2027-01-08");
    const { id } = (await entries(family)).at(-1);
    await family.phone.use((app) => app.removeManualHoliday(app, id));
    await family.until([4, "12:00"]);
    expect(daysPlayed(family)).toEqual(["2027-01-04", "2027-01-06"]);
  });

  test.each([
    ["2027-01-04", "can't be before the first"],
    ["2028-01-06", "a year at most"],
    ["2027-02-30", "Choose the last day"],
  ])("that ends on %s is refused", async (last, message) => {
    const family = await familyWith({ plan: null });
    await expect(add(family, "2027-01-05", last)).rejects.toThrow(message);
    expect(await entries(family)).toEqual([]);
  });
});
