import type {FakeRouter} from '../fakeRouter';
import type {AccountRecords} from './account';

export function addCompanyRoutes(
  _router: FakeRouter,
  _account: AccountRecords,
) {
  return {};
}
