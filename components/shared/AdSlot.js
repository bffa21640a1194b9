import { settingsOf } from "../../storage/queries";
import RowCard from "../../ui/RowCard";

/** The app's whole dealing with ads: a silent house placeholder, from no network. */
export class AdSlot {
  constructor(store) {
    this.store = store;
  }

  hasConsent() {
    return settingsOf(this.store.get()).adsConsent;
  }

  /** What to draw at a placement ("home" or "stats"), or null. */
  show(placement) {
    if (!this.hasConsent()) return null;
    return (
      <RowCard
        testID={`ad-${placement}`}
        icon="book-outline"
        title="A little every day"
        subtitle="Twenty minutes a morning is an audiobook a month."
        pill="Ad"
      />
    );
  }
}
