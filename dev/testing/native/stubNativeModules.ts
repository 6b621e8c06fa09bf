import { NativeModules } from 'react-native';

// These libraries throw on import when their native module is missing.
NativeModules.NotifeeApiModule = { addListener: () => undefined, removeListeners: () => undefined };
NativeModules.RNCWebViewModule = {};
