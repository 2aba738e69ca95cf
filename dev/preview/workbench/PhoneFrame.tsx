import {useQuery} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import type {LocationAccess} from '../../../src/services/location';
import type {NotificationPermission} from '../../../src/services/notifications';
import type {FakeDevice} from '../../standIns/fakeDevice';
import {POSITIONS, type PositionName} from '../../standIns/positions';
import {options} from '../options';

const LOCATION_ACCESSES: LocationAccess[] = [
  'granted',
  'requestable',
  'approximate',
  'blocked',
  'disabled',
];
const NOTIFICATION_PERMISSIONS: NotificationPermission[] = [
  'granted',
  'requestable',
  'blocked',
];

interface SelectProps<Value> {
  label: string;
  values: Value[];
  initialValue?: Value;
  onChange: (value: Value) => void;
}

function Select<Value extends string>({
  label,
  values,
  initialValue,
  onChange,
}: SelectProps<Value>) {
  return (
    <label>
      {label}{' '}
      <select
        defaultValue={initialValue}
        onChange={({target}) => onChange(target.value as Value)}>
        {values.map(value => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}

export function PhoneFrame({
  name,
  initialPosition,
}: {
  name: string;
  initialPosition: PositionName;
}) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const initialState = {position: POSITIONS[initialPosition]};
  const [state, setState] =
    useState<Partial<FakeDevice['state']>>(initialState);
  const getDevice = () => frameRef.current?.contentWindow?.device;
  const {data: activity} = useQuery({
    queryKey: ['activity', name],
    queryFn: () => ({
      notification: getDevice()?.log.displayed.at(-1),
      url: getDevice()?.log.openedUrls.at(-1),
    }),
    refetchInterval: 500,
  });
  const notification = activity?.notification;
  const query = new URLSearchParams({
    name,
    api: options.apiUrl,
    state: JSON.stringify(initialState),
  });

  function updateDevice(changes: typeof state): void {
    setState({...state, ...changes});
    getDevice()?.update(changes);
  }

  return (
    <section>
      <h2>{name}</h2>
      <iframe
        ref={frameRef}
        title={`${name}'s phone`}
        src={`phone.html?${query}`}
        onLoad={() => getDevice()?.update(state)}
      />
      <div className="controls">
        <Select
          label="Position"
          values={Object.keys(POSITIONS) as PositionName[]}
          initialValue={initialPosition}
          onChange={value => updateDevice({position: POSITIONS[value]})}
        />
        <label>
          <input
            type="checkbox"
            onChange={({target}) =>
              updateDevice({isConnected: !target.checked})
            }
          />{' '}
          Airplane mode
        </label>
        <Select
          label="Location"
          values={LOCATION_ACCESSES}
          onChange={locationAccess => updateDevice({locationAccess})}
        />
        <Select
          label="Push"
          values={NOTIFICATION_PERMISSIONS}
          onChange={notificationPermission =>
            updateDevice({notificationPermission})
          }
        />
      </div>
      {notification && (
        <button
          className="card"
          onClick={() => getDevice()?.pressNotification(notification.target)}>
          <strong>{notification.title}</strong>
          {notification.body}
        </button>
      )}
      {activity?.url && <p className="card">The phone opened {activity.url}</p>}
    </section>
  );
}
