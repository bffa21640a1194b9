import holidayFile from "../../assets/holidays.json";
import { familyWith } from "../support/family.mjs";

const plan = { skipHolidays: true, end: "07:01" };

const statusOn = ({ phone }, today) =>
  phone.use((app) =>
    app.holidayStatus(app.store.get(), app.holidayRegionOf(app.store.get(), app.device), today),
  );
const chooseRegion = ({ phone }, holidayRegion) =>
  phone.use((app) => app.saveSettings(app, { holidayRegion }));

test("the new year's holidays apply with nobody opening the app, from one read a year", async () => {
  const family = await familyWith({ from: "2027-12-30T00:00:00+09:00", region: "KR", plan });
  await family.until(Date.parse("2028-01-03T12:00:00+09:00"));
  expect(Object.keys(family.results().listened.Mina)).toEqual([
    "2027-12-30",
    "2027-12-31",
    "2028-01-02",
    "2028-01-03",
  ]);
  expect(family.phone.holidayFileReads).toBe(2);
});

test("another region replaces the public holidays, and keeps the manual ones", async () => {
  const family = await familyWith({ from: "2027-02-28T00:00:00+09:00", region: "KR", plan });
  await family.at(family.phone.timeline.now, "addHoliday", { date: "2027-03-02" });
  await chooseRegion(family, "FR");
  await family.until(Date.parse("2027-03-02T12:00:00+09:00"));
  expect(Object.keys(family.results().listened.Mina)).toEqual(["2027-02-28", "2027-03-01"]);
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

test("the file covers 2027 through 2032, with every day of a long holiday", () => {
  const datesIn = (region) =>
    Object.values(holidayFile[region].holidays).flatMap((dates) => dates.split(" "));
  const years = new Set(
    Object.keys(holidayFile)
      .flatMap(datesIn)
      .map((date) => date.slice(0, 4)),
  );
  expect([...years].sort()).toEqual(["2027", "2028", "2029", "2030", "2031", "2032"]);
  expect(datesIn("KR")).toEqual(expect.arrayContaining(["2027-02-06", "2027-02-07", "2027-02-08"]));
});
