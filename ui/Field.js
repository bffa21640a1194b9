import Label from "./Label";
import ProblemText from "./ProblemText";
import Stack from "./Stack";

/** A part of a form, with its label above and its error below. */
export default function Field({ label, problem, children, onLayout }) {
  return (
    <Stack gap="small" onLayout={onLayout}>
      {label && <Label kind="title">{label}</Label>}
      {children}
      <ProblemText>{problem}</ProblemText>
    </Stack>
  );
}
