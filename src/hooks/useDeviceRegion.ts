import { useMemo } from 'react';
import { parseRegion, type Region } from '../domain/phoneNumbers';
import { useAdapters } from './useAppContext';

/** Returns the region in which a phone number without a calling code is read. */
export function useDeviceRegion(): Region | null {
  const { device } = useAdapters();
  return useMemo(() => parseRegion(device.getRegionCode()), [device]);
}
