export { deviceStorage as secretStorage } from './device-storage';
