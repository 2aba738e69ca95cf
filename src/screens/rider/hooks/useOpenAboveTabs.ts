import {CommonActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {StackRoutes} from '../../../navigation/types';

/** Returns a function that opens a route in place of every screen above the tabs. */
export function useOpenAboveTabs() {
  const navigation = useNavigation();
  return useCallback(
    <Name extends keyof StackRoutes>(name: Name, params: StackRoutes[Name]) => {
      // Only a tab has a parent navigator.
      const stack = navigation.getParent() ?? navigation;
      stack.dispatch(state =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [...state.routes.slice(0, 1), {name, params}],
        }),
      );
    },
    [navigation],
  );
}
