// Outside Android the system pauses and resumes the speaker around a call, and does not tell the app.
export const calls = { mode: () => "normal" };
