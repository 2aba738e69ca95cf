import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../../../api/ApiError';
import {
  getCurrentVehicle,
  useDriverSettings,
  useUpdateDriverSettings,
  type DriverSettings,
} from '../../../api/driverSettings';
import type {Schemas} from '../../../api/types';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {
  useLocationAccess,
  type LocationAccessDialogProps,
} from '../../../hooks/useLocationAccess';
import {findRefusal, isRefusal, type Refusal} from './refusals';

export interface AvailabilityToggle {
  isAvailable: boolean;
  isPending: boolean;
  toggleAvailability: () => void;
  refusal: Refusal | undefined;
  dismissRefusal: () => void;
  locationDialogProps: LocationAccessDialogProps;
}

export function useAvailabilityToggle(): AvailabilityToggle {
  const {t} = useTranslation();
  const {location, haptics} = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const {data: cachedSettings, refetch} = useDriverSettings();
  const update = useUpdateDriverSettings();
  const {ensureAccess, dialogProps} = useLocationAccess('driver');
  const [refusal, setRefusal] = useState<Refusal>();
  const [isLocating, setIsLocating] = useState(false);
  const isAvailable = cachedSettings?.available ?? false;

  function handleError(error: unknown): void {
    const code = getErrorCode(error);
    if (isRefusal(code)) {
      setRefusal(code);
      void refetch();
    } else {
      showToast(getErrorMessage(error), 'error');
    }
  }

  function saveAvailability(body: Schemas['UpdateDriverBody']): void {
    update.mutate(body, {
      onSuccess: () => haptics.trigger('success'),
      onError: handleError,
    });
  }

  async function goAvailable(settings: DriverSettings): Promise<void> {
    setIsLocating(true);
    try {
      const {lat, lng} = await location.getCurrentPosition();
      saveAvailability({
        available: true,
        lastLat: lat,
        lastLng: lng,
        vehicleId: getCurrentVehicle(settings)?.id,
      });
    } catch {
      showToast(t('errors.position_required'), 'error');
    } finally {
      setIsLocating(false);
    }
  }

  // Refusals are checked before the location prompt, which would be pointless after one.
  async function requestAvailability(): Promise<void> {
    // The cause of a cached refusal may be gone: the company may have just been approved.
    const {data: settings, error} =
      cachedSettings && !findRefusal(cachedSettings)
        ? {data: cachedSettings, error: null}
        : await refetch();
    if (!settings) {
      handleError(error);
    } else if (findRefusal(settings)) {
      setRefusal(findRefusal(settings));
    } else {
      await ensureAccess(() => goAvailable(settings));
    }
  }

  return {
    isAvailable,
    isPending: isLocating || update.isPending,
    toggleAvailability: () =>
      isAvailable
        ? saveAvailability({available: false})
        : requestAvailability(),
    refusal,
    dismissRefusal: () => setRefusal(undefined),
    locationDialogProps: dialogProps,
  };
}
