import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useServices} from '../context/ServicesContext';
import type {LocationAccess, LocationPurpose} from '../services/location';
import {useOnForeground} from './useOnForeground';

/** The query cache shares one access state between all screens. */
export const LOCATION_ACCESS_KEY = ['locationAccess'];

export interface LocationAccessDialogProps {
  isVisible: boolean;
  purpose: LocationPurpose;
  /** `denied`: the user refused the prompt, which can be shown again. */
  state: Exclude<LocationAccess, 'granted'> | 'denied';
  onConfirm: () => void;
  onClose: () => void;
}

interface LocationAccessControl {
  /** Undefined until the first check. */
  access: LocationAccess | undefined;
  /** Opens the dialog unless access is granted, and calls `onGranted` once it is. */
  ensureAccess: (onGranted?: () => void) => Promise<void>;
  dialogProps: LocationAccessDialogProps;
}

export function useLocationAccess(
  purpose: LocationPurpose,
): LocationAccessControl {
  const {location} = useServices();
  const queryClient = useQueryClient();
  const {data: access, refetch} = useQuery({
    queryKey: LOCATION_ACCESS_KEY,
    queryFn: () => location.checkAccess(),
  });
  const [request, setRequest] = useState<{onGranted?: () => void}>();
  const [wasPrompted, setWasPrompted] = useState(false);

  // The user may have changed the permission in Settings.
  useOnForeground(refetch);

  useEffect(() => {
    if (request && access === 'granted') {
      setRequest(undefined);
      request.onGranted?.();
    }
  }, [request, access]);

  async function ensureAccess(onGranted?: () => void): Promise<void> {
    await refetch();
    setWasPrompted(false);
    setRequest({onGranted});
  }

  async function showSystemPrompt(): Promise<void> {
    const answer = await location.requestAccess(purpose);
    queryClient.setQueryData(LOCATION_ACCESS_KEY, answer);
    setWasPrompted(true);
    // A rider can type the address instead, so a refusal needs no second dialog.
    if (purpose === 'rider' && ['requestable', 'blocked'].includes(answer)) {
      setRequest(undefined);
    }
  }

  const missingAccess =
    !access || access === 'granted' ? 'requestable' : access;
  const canPrompt = missingAccess === 'requestable';
  return {
    access,
    ensureAccess,
    dialogProps: {
      isVisible: request !== undefined && access !== 'granted',
      purpose,
      state: canPrompt && wasPrompted ? 'denied' : missingAccess,
      onConfirm: () =>
        canPrompt ? showSystemPrompt() : location.openSettings(missingAccess),
      onClose: () => setRequest(undefined),
    },
  };
}
