import { useApp } from "../../context/AppContext";
import { useStored } from "../../hooks/shared/useStored";

export default function AdSpace({ placement }) {
  const { adSlot } = useApp();
  // Consent is stored, so this redraws when it changes.
  useStored();
  return adSlot.hasConsent() ? adSlot.show(placement) : null;
}
