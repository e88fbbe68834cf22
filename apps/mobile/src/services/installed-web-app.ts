/** Only the web build has anything to do here. */
export function startInstalledWebApp(): void {}
