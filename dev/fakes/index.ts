export {
  createFakeServices,
  type FakeDevice,
  type FakeServicesOptions,
} from './createFakeServices';
export {DEFAULT_DEVICE_STATE, type DeviceState} from './deviceState';
export {createMemoryStorage} from './fakeStorage';
export {applyOffset} from './groundOffset';
