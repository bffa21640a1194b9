import { inChromium } from "../support/browser/suite";

const freshInstall = inChromium();

async function openSettings() {
  const user = await freshInstall();
  await user.goTo("Settings");
  return user;
}

test("a phone in the UK lists England's dates, and another nation can be chosen", async () => {
  const user = await openSettings();
  await user.see("No schedule skips holidays");
  await user.see("Mon 30 Aug");
  await user.tap(/^Region: United Kingdom – England/);
  await user.type("Search", "UK");
  await user.tap("United Kingdom – Scotland", "radio");
  await user.see("Mon 2 Aug");
  expect(await user.text("Mon 30 Aug").count()).toBe(0);
});

test("a school break is one entry, and a last day before the first is refused", async () => {
  const user = await openSettings();
  await user.tap("Several days", "switch");
  await user.type("Holiday date", "2027-02-15");
  expect(await user.page.getByLabel("Last day").inputValue()).toBe("2027-02-16");
  await user.type("Last day", "2027-02-10");
  await user.tap("Add holiday");
  await user.see("The last day can't be before the first.");
  await user.type("Last day", "2027-02-19");
  await user.tap("Add holiday");
  await user.see("Mon 15 Feb 2027 – Fri 19 Feb 2027");
  expect(await user.role("button", /^Remove /).count()).toBe(1);
});

test("a double tap on a bin removes one entry", async () => {
  const user = await openSettings();
  for (const [date, title] of [
    ["2027-02-01", "Mon 1 Feb 2027"],
    ["2027-02-02", "Tue 2 Feb 2027"],
    ["2027-02-03", "Wed 3 Feb 2027"],
  ]) {
    await user.type("Holiday date", date);
    await user.tap("Add holiday");
    await user.see(title);
  }
  const bins = user.role("button", /^Remove /);
  // Far enough from the foot that the page does not scroll when a row goes.
  await bins.first().evaluate((bin) => bin.scrollIntoView({ block: "end" }));
  await user.doubleTap("Remove Wed 3 Feb 2027");
  await user.text("Wed 3 Feb 2027").waitFor({ state: "detached" });

  // Edits are stored in order, so this one shows that none is still under way.
  await user.tap("Add holiday");
  await user.see("Wed 3 Feb 2027");
  expect(await bins.count()).toBe(3);
});
