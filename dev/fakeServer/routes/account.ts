import type {Schemas} from '../../../src/api/types';
import {buildPage, Refusal, type FakeRouter} from '../fakeRouter';
import {formatTimeFromNow} from '../records/trips';

const MINUTES_PER_DAY = 24 * 60;

export interface AccountRecords {
  me: Schemas['Me'];
  signInCode: string;
  notifications: Schemas['PushNotification'][];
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
    signInCode: '012345',
    notifications: [],
  };

  router.handle('post', '/auth/code', () => {});
  router.handle('post', '/auth/verify', ({body}) => {
    if (body.code !== records.signInCode) {
      throw new Refusal(400, 'code_invalid');
    }
    return {token: 'fake-token', user: records.me};
  });
  router.handle('post', '/auth/renew', () => ({
    token: 'renewed-token',
    user: records.me,
  }));
  router.handle('post', '/auth/logout', () => {});

  router.handle('get', '/me', () => records.me);
  router.handle('patch', '/me', ({body}) => Object.assign(records.me, body));
  router.handle('post', '/me/driver', ({body}) =>
    Object.assign(records.me, {
      role: body.inviteCode ? 'driver' : 'companyAdmin',
      companyId: 'company-1',
      isDriver: true,
    }),
  );
  router.handle('get', '/me/export', () => ({user: records.me}));
  router.handle('post', '/me/deletion', () => {
    records.me.deletion = {
      id: 'deletion-1',
      status: 'pending',
      createdAt: formatTimeFromNow(0),
      deadline: formatTimeFromNow(30 * MINUTES_PER_DAY),
    };
    return records.me.deletion;
  });
  router.handle('delete', '/me/deletion', () => {
    records.me.deletion = null;
  });

  router.handle('post', '/me/device-tokens', () => {});
  router.handle('get', '/me/notifications', () =>
    buildPage(records.notifications),
  );
  router.handle('post', '/me/notifications/acknowledge', ({body}) => {
    records.notifications = records.notifications.filter(
      ({id}) => !body.ids.includes(id),
    );
  });

  router.handle('post', '/trips/{trip_id}/report', () => {});
  router.handle('post', '/reviews/{review_id}/report', () => {});
  router.handle('get', '/places/credits', () =>
    buildPage([{source: 'GeoNames', license: 'CC BY 4.0'}]),
  );
  return records;
}
