export interface CalendarEvent {
  title: string;
  notes: string;
  startsAt: string;
  endsAt: string;
}

/** Every call rejects without the calendar permission. */
export interface Calendar {
  createEvent: (event: CalendarEvent) => Promise<string>;
  hasEvent: (eventId: string) => Promise<boolean>;
  updateEvent: (eventId: string, event: CalendarEvent) => Promise<void>;
  deleteEvent: (eventId: string) => Promise<void>;
}
