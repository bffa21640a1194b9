import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { DAY_MINUTES, HOUR_MS } from "../../constants/time";
import { useApp } from "../../context/AppContext";
import { dateAt, minuteAt, nextInstantAt } from "../../rules/calendar";
import { trackIdsOf } from "../../storage/queries";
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
  const [isAsking, setIsAsking] = useState(false);
  const [ticked, setTicked] = useState(new Set());
  const [form, setForm] = useState({
    tab: "tracks",
    scheduleId: null,
    profileId: likelyProfileId,
    order: "sequential",
    endMinute: null,
  });
  const endsAt =
    form.endMinute === null ? null : nextInstantAt(form.endMinute, now, clock.offsetAt);

  function change(fields) {
    clearRefusal();
    setForm((current) => ({ ...current, ...fields }));
  }

  async function play() {
    setIsAsking(false);
    const trackIds = form.tab === "tracks" ? [...ticked] : trackIdsOf(state, form.scheduleId);
    if (await submit(({ engine }) => engine.playNow({ ...form, trackIds })))
      navigation.replace("Player");
  }

  return {
    form,
    change,
    ticked,
    play,
    isAsking,
    problem: refusal?.message,
    endsTomorrow: endsAt !== null && dateAt(endsAt, clock.offsetAt) !== dateAt(now, clock.offsetAt),
    hoursToEnd: Math.round((endsAt - now) / HOUR_MS),
    stopAsking: () => setIsAsking(false),
    start: () => (endsAt - clock.now() > ASKS_FIRST_BEYOND_MS ? setIsAsking(true) : play()),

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
