import { useToday } from "../../hooks/shared/useToday";
import { summarise } from "../../rules/listening";
import Lettering from "../../ui/Lettering";
import { profileLabel } from "../shared/profileLabel";
import NoListening from "./NoListening";
import Totals from "./Totals";

export default function ProfileStats({ profile, msByDate, hasListened }) {
  const summary = summarise(msByDate, useToday());
  const hasFigures = [...summary.week.days, ...summary.month.days].some((day) => day.heard);
  return (
    <>
      <Lettering kind="heading" centred>
        {profileLabel(profile)}
      </Lettering>
      {hasFigures ? <Totals summary={summary} /> : <NoListening listenedEarlier={hasListened} />}
    </>
  );
}
