import { useState } from "react";
import { useListening } from "../../hooks/shared/useListening";
import { useNicknameFilter } from "../../hooks/shared/useNicknameFilter";
import { useStored } from "../../hooks/shared/useStored";
import { useToday } from "../../hooks/shared/useToday";
import { summarise } from "../../rules/listening";
import { activeProfiles } from "../../storage/queries";
import EmptyState from "../../ui/EmptyState";
import Page from "../../ui/Page";
import AdSpace from "../shared/AdSpace";
import NicknameChips from "../shared/NicknameChips";
import StorageNotices from "../shared/StorageNotices";
import Totals from "./Totals";

export default function Stats() {
  const [state, listening, today] = [useStored(), useListening(), useToday()];
  const profiles = [
    ...activeProfiles(state.profiles),
    ...state.profiles.filter((row) => row.deletedAt),
  ];
  const [profileId, setProfileId] = useState(useNicknameFilter().profileId ?? profiles[0]?.id);
  const summary = summarise(listening?.get(profileId) ?? {}, today);
  const hasListened = [...summary.week.days, ...summary.month.days].some((day) => day.heard);

  return (
    <Page scrolls>
      <StorageNotices />
      <NicknameChips scrolls profiles={profiles} value={profileId} onChange={setProfileId} />
      {hasListened && <Totals summary={summary} />}
      {listening && !hasListened && (
        <EmptyState
          icon="bar-chart-outline"
          title="No listening recorded yet"
          message="Minutes from this month and the last 7 days show here."
        />
      )}
      <AdSpace placement="stats" />
    </Page>
  );
}
