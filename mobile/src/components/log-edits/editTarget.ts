/** The route parameters of the edit form: an event to change, or the start of a period to insert. */
export type EditTarget = { eventId?: string; startAt?: string };
