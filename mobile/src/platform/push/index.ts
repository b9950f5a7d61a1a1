import { createBackendPushChannel } from './backendPushChannel';

export const pushChannel = createBackendPushChannel();
