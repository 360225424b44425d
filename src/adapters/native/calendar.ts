// On iOS, the current API cannot look an event up by the id that it returns; the legacy API can.
import * as NativeCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { lightColors } from '../../theme/colors';
import type { Calendar, CalendarEvent } from '../calendar';

const CALENDAR_NAME = 'Alongside';

async function getWritableCalendarId(): Promise<string> {
  if (Platform.OS === 'ios') return (await NativeCalendar.getDefaultCalendarAsync()).id;

  const calendars = await NativeCalendar.getCalendarsAsync(NativeCalendar.EntityTypes.EVENT);
  const candidates = calendars.filter(item => item.allowsModifications && item.isVisible);
  const calendar = candidates.find(item => item.isPrimary) ?? candidates[0];
  return (
    calendar?.id ??
    NativeCalendar.createCalendarAsync({
      name: CALENDAR_NAME,
      title: CALENDAR_NAME,
      color: lightColors.accent,
      ownerAccount: CALENDAR_NAME,
      accessLevel: NativeCalendar.CalendarAccessLevel.OWNER,
      source: { isLocalAccount: true, name: CALENDAR_NAME, type: 'LOCAL' },
      isVisible: true,
      isSynced: true,
    })
  );
}

function buildEventDetails({ title, notes, startsAt, endsAt }: CalendarEvent) {
  return { title, notes, startDate: new Date(startsAt), endDate: new Date(endsAt) };
}

export const nativeCalendar: Calendar = {
  createEvent: async event =>
    NativeCalendar.createEventAsync(await getWritableCalendarId(), buildEventDetails(event)),
  async hasEvent(eventId) {
    try {
      await NativeCalendar.getEventAsync(eventId);
      return true;
    } catch (error) {
      if ((error as { code?: string }).code?.endsWith('EVENT_NOT_FOUND')) return false;
      throw error;
    }
  },
  async updateEvent(eventId, event) {
    await NativeCalendar.updateEventAsync(eventId, buildEventDetails(event));
  },
  deleteEvent: eventId => NativeCalendar.deleteEventAsync(eventId),
};
