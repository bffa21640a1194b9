import { seoul } from "../seoul.mjs";
import { storedValuesOf, trackFileName } from "../sizes.mjs";
import { createPhone } from "./phone.mjs";

/** A closed phone just before 07:00, holding the files and stored values of `size`. */
export async function unopenedPhone(size) {
  const phone = createPhone({ from: new Date(seoul(0, "06:59")).toISOString() });
  const uriOf = (index) => phone.files.add({ name: trackFileName(index), seconds: 120 }).uri;
  await phone.keyValue.multiSet(Object.entries(storedValuesOf(size, uriOf)));
  return phone;
}

/** The same, opened once, so that it is in today's format and its alarm is set. */
export async function sizedPhone(size) {
  const phone = await unopenedPhone(size);
  await phone.use(() => {});
  return phone;
}
