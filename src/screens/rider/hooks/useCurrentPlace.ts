import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useNamedPoint} from '../../../api/places';
import {useServices} from '../../../context/ServicesContext';
import {useLocationAccess} from '../../../hooks/useLocationAccess';
import {useDraftValue} from '../RequestDraftContext';

const POSITION_KEY = ['devicePosition'];

/** The phone's position and its name. An approximate position is never offered as a pickup. */
export function useCurrentPlace() {
  const {location} = useServices();
  const queryClient = useQueryClient();
  const {access, ensureAccess, dialogProps} = useLocationAccess('rider');
  const hasPosition = access === 'granted' || access === 'approximate';
  const positionQuery = useQuery({
    queryKey: [...POSITION_KEY, access],
    queryFn: hasPosition ? () => location.getCurrentPosition() : skipToken,
    // Each reading is a new object, so that the map centres on it again.
    structuralSharing: false,
  });
  // The previous reading may be from another place, hours ago.
  const position = positionQuery.isError ? undefined : positionQuery.data;
  const precisePosition = access === 'granted' ? position : undefined;
  const placeQuery = useNamedPoint(precisePosition);
  const refreshPosition = useCallback(() => {
    void queryClient.invalidateQueries({queryKey: POSITION_KEY});
  }, [queryClient]);

  return {
    access,
    dialogProps,
    position,
    place: precisePosition && placeQuery.data,
    isLocating: positionQuery.isFetching || placeQuery.isFetching,
    hasNoFix: positionQuery.isError,
    namingError: placeQuery.error,
    refreshPosition,
    ensureAccess,
  };
}

export type CurrentPlace = ReturnType<typeof useCurrentPlace>;

/** The stops of the request form, with the current place as the default pickup. */
export function useStops(currentPlace: CurrentPlace) {
  const chosenPickup = useDraftValue('pickup');
  const drop = useDraftValue('drop');
  return {
    pickup: chosenPickup ?? currentPlace.place ?? null,
    drop,
    /** Known before the pickup's name, and without a connection. */
    pickupPoint: chosenPickup ?? currentPlace.position,
  };
}
