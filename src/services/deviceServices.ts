import { createCalendarExportService } from './calendarExport';
import { createReminderService } from './reminders';
import type { DeviceService, DeviceServiceContext } from './serviceContext';

export function createDeviceServices(context: DeviceServiceContext) {
  return {
    calendarExport: createCalendarExportService(context),
    reminders: createReminderService(context),
  } satisfies Record<string, DeviceService>;
}

export type DeviceServices = ReturnType<typeof createDeviceServices>;
