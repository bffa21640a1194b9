// Everything outside the app, as the engine and the screens are handed it.
import { alarms } from "./alarms";
import { calls } from "./calls";
import { clock } from "./clock";
import { files } from "./files";
import { holidays } from "./holidays";
import { keyValue } from "./keyValue";
import { lifecycle } from "./lifecycle";
import { notices } from "./notices";
import { ringer } from "./ringer";
import { service } from "./service";
import { speaker } from "./speaker";
import { system } from "./system";

export const device = {
  alarms,
  calls,
  clock,
  files,
  holidays,
  keyValue,
  lifecycle,
  notices,
  ringer,
  service,
  speaker,
  system,
  random: () => Math.random(),
};
