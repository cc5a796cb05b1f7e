import { NativeModules } from 'react-native';

// The library's own JavaScript runs. Only the native module that it requires at import is replaced.
NativeModules.RNMapsAirModule = {};

module.exports = jest.requireActual('react-native-maps');
