import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { DAY_MINUTES, HOUR_MS } from "../../constants/time";
import { useApp } from "../../context/AppContext";
import { dateAt, minuteAt, nextInstantAt } from "../../rules/calendar";
import { trackIdsOf } from "../../storage/queries";
import { byId } from "../../utils/rows";
import { useSubmit } from "../shared/useEdit";
import { useNicknameFilter } from "../shared/useNicknameFilter";
import { useMinute } from "../shared/usePlayback";
import { useStored } from "../shared/useStored";

const USUAL_LENGTH_MINUTES = 20;
const ASKS_FIRST_BEYOND_MS = 12 * HOUR_MS;

export function useInstantPlay() {
  const { clock } = useApp().device;
  const navigation = useNavigation();
  const state = useStored();
  const now = useMinute();
  const { likelyProfileId } = useNicknameFilter();
  const { submit, refusal, clearRefusal } = useSubmit();
  const [askedWay, setAskedWay] = useState(null);
  const [ticked, setTicked] = useState(new Set());
  // A schedule fills in the nickname and the order only while they are null.
  const [chosen, setChosen] = useState({
    tab: "tracks",
    scheduleId: null,
    profileId: likelyProfileId,
    order: null,
    endMinute: null,
  });
  const schedule = chosen.tab === "schedule" ? byId(state.schedules).get(chosen.scheduleId) : null;
  const form = {
    ...chosen,
    profileId: chosen.profileId ?? schedule?.profileId ?? null,
    order: chosen.order ?? schedule?.order ?? "sequential",
  };
  const endsAt =
    form.endMinute === null ? null : nextInstantAt(form.endMinute, now, clock.offsetAt);

  function change(fields) {
    clearRefusal();
    setChosen((current) => ({ ...current, ...fields }));
  }

  function request(engine, way) {
    if (way === "continue") return engine.continueNow(form);
    const trackIds = form.tab === "tracks" ? [...ticked] : trackIdsOf(state, form.scheduleId);
    return engine.playNow({ ...form, trackIds });
  }

  async function play(way) {
    setAskedWay(null);
    if (await submit(({ engine }) => request(engine, way))) navigation.replace("Player");
  }

  const start = (way) =>
    endsAt - clock.now() > ASKS_FIRST_BEYOND_MS ? setAskedWay(way) : play(way);

  return {
    form,
    change,
    ticked,
    schedule,
    canContinue: schedule?.profileId === form.profileId && schedule.order === form.order,
    isAsking: Boolean(askedWay),
    problem: refusal?.message,
    endsTomorrow: endsAt !== null && dateAt(endsAt, clock.offsetAt) !== dateAt(now, clock.offsetAt),
    hoursToEnd: Math.round((endsAt - now) / HOUR_MS),
    stopAsking: () => setAskedWay(null),
    confirm: () => play(askedWay),
    startFromTop: () => start("fromTop"),
    continueNow: () => start("continue"),

    changeTicks(update) {
      clearRefusal();
      setTicked(update);
    },

    setHasEnd(hasEnd) {
      const usualEnd = (minuteAt(now, clock.offsetAt) + USUAL_LENGTH_MINUTES) % DAY_MINUTES;
      change({ endMinute: hasEnd ? usualEnd : null });
    },
  };
}
