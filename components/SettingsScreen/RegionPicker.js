import { useState } from "react";
import { findRegions } from "../../rules/regionSearch";
import CardList from "../../ui/CardList";
import EmptyState from "../../ui/EmptyState";
import RowCard from "../../ui/RowCard";
import Sheet from "../../ui/Sheet";
import TextField from "../../ui/TextField";

export default function RegionPicker({ regions, chosen, onChoose, onClose }) {
  const [search, setSearch] = useState("");
  return (
    <Sheet title="Holiday region" onClose={onClose}>
      <CardList
        items={findRegions(regions, search)}
        keyOf={({ code }) => code}
        header={<TextField label="Search" value={search} onChangeText={setSearch} />}
        empty={
          <EmptyState
            icon="globe-outline"
            title="No region found"
            message="You can add its holidays by hand."
          />
        }
        renderRow={({ code, name }) => (
          <RowCard
            role="radio"
            aria-checked={code === chosen}
            icon={code === chosen ? "radio-button-on" : "radio-button-off"}
            title={name}
            onPress={() => onChoose(code)}
          />
        )}
      />
    </Sheet>
  );
}
