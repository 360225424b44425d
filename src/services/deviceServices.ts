import { createCalendarExportService } from './calendarExport';
import { MediaService } from './media/mediaService';
import { createReminderService } from './reminders';
import type { DeviceService, DeviceServiceContext } from './serviceContext';

export function createDeviceServices(context: DeviceServiceContext) {
  return {
    calendarExport: createCalendarExportService(context),
    media: new MediaService(context),
    reminders: createReminderService(context),
  } satisfies Record<string, DeviceService>;
}

export type DeviceServices = ReturnType<typeof createDeviceServices>;
