import Constants from 'expo-constants';
import { Platform } from 'react-native';

const configured = Constants.expoConfig.extra.apiUrl.replace(/\/+$/, '');

if (!configured && Platform.OS !== 'web') {
  throw new Error('Set SUMIRE_API_URL to the address of the server when building for a phone.');
}

export const apiUrl = configured || window.location.origin;
