import { useState } from "react";
import { useApp } from "../../context/AppContext";
import { useEdit } from "../../hooks/shared/useEdit";
import { useStored } from "../../hooks/shared/useStored";
import { useToday } from "../../hooks/shared/useToday";
import {
  holidayRegionOf,
  holidayRegions,
  holidayStatus,
  publicHolidaysOf,
} from "../../storage/holidays";
import { saveSettings } from "../../storage/settingsEdits";
import RowCard from "../../ui/RowCard";
import HolidayUse from "./HolidayUse";
import PublicHolidays from "./PublicHolidays";
import RegionPicker from "./RegionPicker";

export default function HolidayRegion() {
  const { device } = useApp();
  const edit = useEdit();
  const [state, today] = [useStored(), useToday()];
  const [regions] = useState(() => holidayRegions(device));
  const [isPicking, setIsPicking] = useState(false);
  const code = holidayRegionOf(state, device);
  const holidays = publicHolidaysOf(state, today);

  function choose(holidayRegion) {
    setIsPicking(false);
    edit((app) => saveSettings(app, { holidayRegion }));
  }

  return (
    <>
      <HolidayUse />
      <RowCard
        icon="globe-outline"
        title={`Region: ${regions.find((region) => region.code === code)?.name ?? code ?? "not chosen"}`}
        subtitle={holidayStatus(state, device, today)}
        onPress={() => setIsPicking(true)}
      >
        {holidays.length > 0 && <PublicHolidays holidays={holidays} />}
      </RowCard>
      {isPicking && (
        <RegionPicker
          regions={regions}
          chosen={code}
          onChoose={choose}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
