import {StackActions, useNavigation} from '@react-navigation/native';
import type {Place} from '../../../api/places';
import type {StopName} from '../../../navigation/routes/rider';
import {useDraftForm} from '../RequestDraftContext';
import {useCurrentPlace, useStops} from '../hooks/useCurrentPlace';

/**
 * Returns a function that fills `stop` of the request form. It then opens the search for the other
 * stop if that is missing, and Home otherwise.
 */
export function useSelectStop(stop: StopName): (place: Place | null) => void {
  const navigation = useNavigation();
  const form = useDraftForm();
  const currentPlace = useCurrentPlace();
  const {pickup, drop} = useStops(currentPlace);
  const otherStop = stop === 'pickup' ? 'drop' : 'pickup';
  const isMissing = {pickup: !pickup && !currentPlace.isLocating, drop: !drop};

  return place => {
    form.setValue(stop, place);
    navigation.dispatch(
      isMissing[otherStop]
        ? StackActions.popTo('StopSearch', {stop: otherStop})
        : StackActions.popToTop(),
    );
  };
}
