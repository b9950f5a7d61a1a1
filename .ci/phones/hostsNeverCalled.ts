export const HOSTS_NEVER_CALLED = {};
