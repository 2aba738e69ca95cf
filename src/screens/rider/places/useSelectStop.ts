import {StackActions, useNavigation} from '@react-navigation/native';
import type {Place} from '../../../api/places';
import type {StopName} from '../../../navigation/routes/rider';
import {useDraftForm} from '../RequestDraftContext';

/** Returns a function that fills `stop` of the request form and goes back to Home. */
export function useSelectStop(stop: StopName): (place: Place | null) => void {
  const navigation = useNavigation();
  const form = useDraftForm();
  return place => {
    form.setValue(stop, place);
    navigation.dispatch(StackActions.popToTop());
  };
}
