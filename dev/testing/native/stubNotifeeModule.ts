import { NativeModules } from 'react-native';

// Notifee throws on import without its native module. Tests need the import for its enums.
NativeModules.NotifeeApiModule = { addListener: () => undefined, removeListeners: () => undefined };
