// Types that several service interfaces share.
export type Unsubscribe = () => void;

/** `unsupported` means that the platform lacks the feature, as a browser lacks scheduled notifications. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'unsupported';
