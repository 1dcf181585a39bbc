import { registerRootComponent } from 'expo';
import App from './App';
// The system can start the app for this task alone, so it is defined as the bundle loads.
import './src/services/workspace/backgroundSending';

registerRootComponent(App);
