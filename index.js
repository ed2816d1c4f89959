import 'react-native-get-random-values';
import 'reflect-metadata';
import { API_URL, GOOGLE_MAPS_ANDROID_API_KEY, GOOGLE_MAPS_IOS_API_KEY } from '@env';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import './global.css';
import { createContainer } from './src/app/bootstrap/createContainer';
import { runBackgroundSync } from './src/app/bootstrap/runBackgroundSync';
import { createNativeAdapters } from './src/shared/infrastructure/native/createNativeAdapters';
import { parseApiUrl } from './src/shared/infrastructure/native/parseApiUrl';
import { registerBackgroundTask } from './src/shared/infrastructure/native/registerBackgroundTask';

const mapsApiKeys = { android: GOOGLE_MAPS_ANDROID_API_KEY, ios: GOOGLE_MAPS_IOS_API_KEY };
const config = { apiUrl: parseApiUrl(API_URL, __DEV__) };

// The app and the background task share one container, so they never drain the outbox at once.
const container = createContainer(createNativeAdapters(mapsApiKeys), config);

function Root() {
  return <App container={container} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerBackgroundTask(signal => runBackgroundSync(container, signal));
