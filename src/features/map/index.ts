export { SiteMap } from './components/SiteMap';
export { MapScreen } from './screens/MapScreen';
