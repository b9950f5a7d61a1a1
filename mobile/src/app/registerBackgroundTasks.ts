export function registerBackgroundTasks(): void {}
