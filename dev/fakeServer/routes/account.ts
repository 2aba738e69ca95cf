import type {Schemas} from '../../../src/api/types';
import type {FakeRouter} from '../fakeRouter';

export interface AccountRecords {
  me: Schemas['Me'];
}

export function addAccountRoutes(router: FakeRouter): AccountRecords {
  const records: AccountRecords = {
    me: {
      id: 'user-1',
      email: 'aino@example.com',
      name: 'Aino Virtanen',
      phone: '+358401234567',
      language: 'en',
      role: 'rider',
      companyId: null,
      isDriver: false,
      deletion: null,
      createdAt: '2027-01-02T10:00:00Z',
    },
  };
  router.handle('get', '/me', () => records.me);
  return records;
}
