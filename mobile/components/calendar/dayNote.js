const NOTE_OF_REFUSAL = { no_container: 'taken', day_full: 'full', day_closed: 'closed' };

/** The word under a day that is itself the cause of a refusal. */
export function dayNote(t, day, refusal) {
  const note = refusal?.params?.date === day && NOTE_OF_REFUSAL[refusal.code];
  return note ? t(`calendar.${note}`) : undefined;
}
