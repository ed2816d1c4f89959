export { SiteMap } from './components/SiteMap';
