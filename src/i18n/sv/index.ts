import account from './account.json';
import common from './common.json';
import company from './company.json';
import driver from './driver.json';
import errors from './errors.json';
import legal from './legal.json';
import notifications from './notifications.json';
import permissions from './permissions.json';
import places from './places.json';
import rider from './rider.json';
import trips from './trips.json';

export const sv = {
  account,
  common,
  company,
  driver,
  errors,
  legal,
  notifications,
  permissions,
  places,
  rider,
  trips,
};
