import {useNavigation, StackActions} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import {createRequiredContext} from '../../lib/createRequiredContext';
import {EMPTY_DRAFT, type RequestDraft} from '../../lib/requestDraft';

const [RequestDraftContext, useDraftForm] = createRequiredContext<
  UseFormReturn<RequestDraft>
>('RequestDraftContext');
export {useDraftForm};

/** The request form lives above the navigator, because several screens fill it. */
export function RequestDraftProvider({children}: PropsWithChildren) {
  const form = useForm({defaultValues: EMPTY_DRAFT});
  return <RequestDraftContext value={form}>{children}</RequestDraftContext>;
}

export function useDraftValue<Name extends keyof RequestDraft>(name: Name) {
  return useWatch({control: useDraftForm().control, name});
}

/** Returns a function that goes back to Home with `draft` in its form. */
export function useOpenDraft(): (draft: RequestDraft) => void {
  const form = useDraftForm();
  const navigation = useNavigation();
  return draft => {
    form.reset(draft);
    navigation.dispatch(StackActions.popTo('Tabs', {screen: 'RiderHome'}));
  };
}
