import type { Calendar, CalendarEvent } from '../../src/adapters/calendar';
import type { FakePermissions } from './permissions';

export interface FakeCalendar extends Calendar {
  events: Map<string, CalendarEvent>;
}

export function createFakeCalendar(permissions: FakePermissions): FakeCalendar {
  const events = new Map<string, CalendarEvent>();
  function assertEventExists(eventId: string): void {
    permissions.assertGranted('calendar');
    if (!events.has(eventId)) throw new Error(`event ${eventId} does not exist`);
  }
  return {
    events,
    async createEvent(event) {
      permissions.assertGranted('calendar');
      const eventId = crypto.randomUUID();
      events.set(eventId, event);
      return eventId;
    },
    async hasEvent(eventId) {
      permissions.assertGranted('calendar');
      return events.has(eventId);
    },
    async updateEvent(eventId, event) {
      assertEventExists(eventId);
      events.set(eventId, event);
    },
    async deleteEvent(eventId) {
      assertEventExists(eventId);
      events.delete(eventId);
    },
  };
}
