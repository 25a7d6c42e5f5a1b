import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { haptics } from './haptics';

function show(type: 'success' | 'danger' | 'info', message: string, description?: string) {
  showMessage({ type, message, description });
  AccessibilityInfo.announceForAccessibility([message, description].filter(Boolean).join('. '));
}

export const toast = {
  success: (message: string, detail?: string) => show('success', message, detail),
  info: (message: string, detail?: string) => show('info', message, detail),
  error(message: string, detail?: string) {
    haptics.error();
    show('danger', message, detail);
  },
};
