import { Platform } from 'react-native';
import { configuredServerUrl } from './buildSettings';

// An Android emulator knows the computer that it runs on as 10.0.2.2.
const developmentUrl = `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:3000`;

/** The server's address, with no slash at the end. */
export const serverUrl: string = (configuredServerUrl || developmentUrl).replace(/\/+$/, '');
