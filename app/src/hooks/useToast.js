import Toast from 'react-native-toast-message';
import { errorText } from '../helpers/errorText';

const toasts = {
  showDone: (message) => Toast.show({ type: 'success', text1: message, visibilityTime: 2500 }),
  showError: (error) =>
    Toast.show({ type: 'error', text1: typeof error === 'string' ? error : errorText(error), visibilityTime: 7000 }),
};

export const useToast = () => toasts;
