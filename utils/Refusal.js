/** A change that was not made, with a message for the user and the form field that it concerns. */
export class Refusal extends Error {
  constructor(message, field) {
    super(message);
    this.name = "Refusal";
    this.field = field;
  }
}
