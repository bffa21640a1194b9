import { createContext } from "react";

/** `[profileId, setProfileId]`: the nickname chip chosen on Home, or null for everyone. */
export const FilterContext = createContext(null);
