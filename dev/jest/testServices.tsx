import {TextInput, View} from 'react-native';
import type {MapViewProps} from '../../src/services/map';
import type {Services, TimePickerProps} from '../../src/services/types';
import type {FakeServer} from '../fakeServer/createFakeServer';
import {createFakeAddressSearch} from '../standIns/fakeAddressSearch';
import type {FakeDevice} from '../standIns/fakeDevice';

/** Tests read its props, and call them with `fireEvent(map, 'centerChange', point)`. */
function FakeMapView(props: MapViewProps) {
  return (
    <View testID="map" {...props}>
      {props.markers?.map(marker => (
        <View key={marker.id}>{marker.content}</View>
      ))}
    </View>
  );
}

function FakeTimePicker({value, label, onChange}: TimePickerProps) {
  return (
    <TextInput
      accessibilityLabel={label}
      value={value}
      onChangeText={onChange}
    />
  );
}

export function createTestServices(
  server: FakeServer,
  device: FakeDevice,
): Services {
  return {
    ...device.services,
    transport: server.transport,
    createAddressSearch: createFakeAddressSearch,
    MapView: FakeMapView,
    TimePicker: FakeTimePicker,
  };
}
