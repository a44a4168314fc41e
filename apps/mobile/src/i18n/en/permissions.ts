// The system shows these in its permission prompts, so only the native build reads them.
export const permissions = {
  microphone: 'Minuta uses the microphone to record your meetings and your voice requests.',
  calendar: 'Minuta reads your calendar to show your upcoming meetings. It never changes it.',
};
