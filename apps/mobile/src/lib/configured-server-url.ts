import Constants from 'expo-constants';
import * as z from 'zod';

export function configuredServerUrl(): string {
  return z.url({ protocol: /^https?$/ }).parse(Constants.expoConfig?.extra?.serverUrl);
}
