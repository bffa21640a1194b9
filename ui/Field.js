import Lettering from "./Lettering";
import ProblemText from "./ProblemText";
import Stack from "./Stack";

/** A part of a form, with its label above and its error below. */
export default function Field({ label, problem, children, onLayout }) {
  return (
    <Stack gap="small" onLayout={onLayout}>
      {label && <Lettering kind="title">{label}</Lettering>}
      {children}
      <ProblemText>{problem}</ProblemText>
    </Stack>
  );
}
