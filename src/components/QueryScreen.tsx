import type {ComponentProps} from 'react';
import {Header} from './Header';
import {QueryView} from './QueryView';
import {Screen} from './Screen';

type QueryScreenProps<Data> = ComponentProps<typeof Header> &
  ComponentProps<typeof QueryView<Data>>;

/** A QueryView whose `children` render the whole screen. The header belongs to the other states. */
export function QueryScreen<Data>({
  query,
  children,
  title,
  onBack,
}: QueryScreenProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen header={<Header title={title} onBack={onBack} />}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
