import {useMeQuery} from '../../../api/me';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {BrandHeader} from '../components/BrandHeader';

/** Shown only while the phone has a session but no stored user. */
export function AccountLoadingScreen() {
  return (
    <Screen header={<BrandHeader />}>
      <QueryView query={useMeQuery()}>{() => null}</QueryView>
    </Screen>
  );
}
