export { default } from '../../services/device/views/StampEasel';
