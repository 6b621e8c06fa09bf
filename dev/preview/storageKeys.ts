export const offlineKey = 'preview-offline';

/** Overrides the fake push token, so that two browser contexts are two devices. */
export const pushTokenKey = 'preview-push-token';
