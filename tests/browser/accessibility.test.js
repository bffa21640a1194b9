import { inChromium } from "../support/browser/suite";
import { tour } from "../support/browser/tour.mjs";

const freshInstall = inChromium();

test("axe finds no serious or critical fault on any screen", async () => {
  const user = await freshInstall();
  await user.page.addScriptTag({ path: require.resolve("axe-core") });
  const faults = [];
  await tour(user, async (screen) => {
    const { violations } = await user.page.evaluate(() =>
      window.axe.run({ resultTypes: ["violations"] }),
    );
    for (const { id, impact, nodes } of violations) {
      if (["serious", "critical"].includes(impact))
        faults.push(`${screen}: ${id}: ${nodes[0].html}`);
    }
  });
  expect(faults).toEqual([]);
}, 300_000);
