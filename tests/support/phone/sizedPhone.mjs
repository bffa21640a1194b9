import { seoul } from "../seoul.mjs";
import { storedValuesOf, trackFileName } from "../sizes.mjs";
import { createPhone } from "./phone.mjs";

/** A closed phone just before 07:00, holding the files and stored values of `size`, its alarm set. */
export async function sizedPhone(size) {
  const phone = createPhone({ from: new Date(seoul(0, "06:59")).toISOString() });
  const uriOf = (index) => phone.files.add({ name: trackFileName(index), seconds: 120 }).uri;
  await phone.keyValue.multiSet(Object.entries(storedValuesOf(size, uriOf)));
  await phone.use(() => {});
  return phone;
}
