// A family's use of the fake phone, in the words of a scenario (see docs/testing.md).

const WEEK = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

const asStored = (text = "") => text.normalize("NFC").trim();

export function minuteOf(time) {
  const [hours, minutes] = time.split(":").map(Number);
  return hours * 60 + minutes;
}

async function profileIdOf(app, nickname) {
  const known = app
    .activeProfiles(app.store.get().profiles)
    .find((row) => row.nickname === asStored(nickname));
  return known?.id ?? app.saveProfile(app, { nickname, colorHex: "#ffd43b" });
}

export function trackIdsOf(app, titles) {
  const ids = new Map(app.store.get().tracks.map((track) => [track.displayTitle, track.id]));
  return titles.map((title) => {
    if (!ids.has(asStored(title))) throw new Error(`There is no track "${title}"`);
    return ids.get(asStored(title));
  });
}

export function scheduleNamed(app, name) {
  return app.store.get().schedules.find((schedule) => schedule.name === asStored(name));
}

/** `tracks` maps each title to its length in seconds. */
export async function addTracks(phone, app, tracks) {
  const put = ([title, seconds]) => phone.files.add({ name: `${title}.mp3`, title, seconds });
  // The library takes no empty file, so one of no seconds is emptied after it has been added.
  const picked = Object.entries(tracks).map(([title, seconds]) => put([title, seconds || 1]));
  await app.importFiles(app, picked);
  Object.entries(tracks).forEach(put);
}

export async function saveSchedule(app, { nickname, start, end, days, tracks, ...fields }) {
  const profileId = await profileIdOf(app, nickname);
  return app.saveSchedule(app, {
    ...app.draftOf(app.store.get(), scheduleNamed(app, fields.name)?.id),
    ...fields,
    profileId,
    startMinute: minuteOf(start),
    endMinute: minuteOf(end),
    weekdays: days.reduce((bits, day) => bits | (1 << WEEK.indexOf(day)), 0),
    trackIds: trackIdsOf(app, tracks),
  });
}

const IN_THE_APP = {
  pause: (app) => app.engine.pause(),
  play: (app) => app.engine.play(),
  restart: (app) => app.engine.restart(),
  next: (app) => app.engine.next(),
  previous: (app) => app.engine.previous(),
  stopToday: (app) => app.engine.stop(),
  saveSchedule: (app, { schedule }) => saveSchedule(app, schedule),
  setEnabled: (app, { name, enabled }) =>
    app.setScheduleEnabled(app, scheduleNamed(app, name)?.id, enabled),
  addHoliday: (app, { date }) => app.addManualHoliday(app, date),
  async playNow(app, { nickname, tracks, order, end }) {
    await app.engine.playNow({
      profileId: await profileIdOf(app, nickname),
      trackIds: trackIdsOf(app, tracks),
      order,
      endMinute: end ? minuteOf(end) : null,
    });
  },
};

const ON_THE_PHONE = {
  ringer: (phone, { mode }) => Object.assign(phone, { ringer: mode }),
  callStart: (phone) => phone.startCall(),
  callEnd: (phone) => phone.endCall(),
  unplug: (phone) => phone.unplug(),
  focusLost: (phone, { lasting }) => phone.loseFocus(lasting),
  focusBack: (phone) => phone.regainFocus(),
  deleteFile: (phone, { track }) => phone.files.setDeleted(track, true),
  restoreFile: (phone, { track }) => phone.files.setDeleted(track, false),
  kill: (phone) => phone.kill(),
  powerOff: (phone) => phone.powerOff(),
  powerOn: (phone) => phone.powerOn(),
  setZone: (phone, { zone }) => phone.setZone(zone),
  setClock: (phone, { bySeconds }) => phone.moveClock(bySeconds * 1000),
};

/** Does one event now. Resolves to the app's message if it refused. */
export async function perform(phone, event) {
  if (event.do in ON_THE_PHONE) {
    ON_THE_PHONE[event.do](phone, event);
    return phone.settle();
  }
  if (!(event.do in IN_THE_APP)) throw new Error(`There is no event "${event.do}"`);
  if (!phone.isOn) return undefined;
  try {
    await phone.use((app) => IN_THE_APP[event.do](app, event));
    return undefined;
  } catch (error) {
    if (error.name !== "Refusal") throw error;
    return error.message;
  }
}
