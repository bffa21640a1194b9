import Lettering from "./Lettering";
import RowCard from "./RowCard";

/** A card that tells the user something, with what they can do about it below. */
export default function Notice({
  tone = "held",
  icon = "alert-circle-outline",
  title,
  message,
  children,
}) {
  return (
    <RowCard tone={tone} icon={icon} title={title}>
      {message ? <Lettering>{message}</Lettering> : null}
      {children}
    </RowCard>
  );
}
