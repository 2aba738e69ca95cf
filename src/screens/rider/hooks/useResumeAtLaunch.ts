import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useRatingPromptDate} from '../rate/useRatingPromptDate';
import {useRiderActivity} from './useRiderActivity';

/** Once per launch, opens the active trip, the open request or the rating prompt. */
export function useResumeAtLaunch(): void {
  const navigation = useNavigation();
  const {activeTrip, openRequest, unratedTrip, isSettled} = useRiderActivity();
  const {promptDate} = useRatingPromptDate();
  const isDone = useRef(false);

  useEffect(() => {
    if (isDone.current) {
      return;
    }
    // The rider or a pressed notification has already opened another screen.
    if (!navigation.isFocused()) {
      isDone.current = true;
    } else if (activeTrip) {
      isDone.current = true;
      navigation.navigate('ActiveTrip', {tripId: activeTrip.id});
    } else if (openRequest) {
      isDone.current = true;
      navigation.navigate('Offers', {requestId: openRequest.id});
    } else if (isSettled && promptDate !== undefined) {
      isDone.current = true;
      if (
        unratedTrip?.canRateUntil &&
        Date.parse(unratedTrip.canRateUntil) >= promptDate
      ) {
        navigation.navigate('Rate', {tripId: unratedTrip.id});
      }
    }
  }, [navigation, activeTrip, openRequest, unratedTrip, isSettled, promptDate]);
}
