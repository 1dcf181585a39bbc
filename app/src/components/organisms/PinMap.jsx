// Screens reach the platform's map through here, since they import no service.
export { default } from '../../services/device/views/SiteMap';
