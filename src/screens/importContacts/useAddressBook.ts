import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '../../hooks/useAppContext';
import { loadAddressBook } from '../../services/deviceContacts';
import { logError } from '../../utils/logError';

/** Reads the device's contacts, and again on return from another app, which can change them. */
export function useAddressBook() {
  const adapters = useAdapters();
  const { data, isError, refetch } = useQuery({
    queryKey: ['addressBook'],
    queryFn: () => loadAddressBook(adapters),
    structuralSharing: false,
  });

  useEffect(
    () =>
      adapters.appState.subscribe(status => {
        if (status === 'active') void refetch();
      }),
    [adapters, refetch],
  );

  return {
    ...data,
    isError,
    refetch,
    extendAccess: () => {
      adapters.contacts.presentAccessPicker().then(
        () => refetch(),
        (error: unknown) => logError('Presenting the contact access picker', error),
      );
    },
  };
}
