// A browser has no background location: a tab pings for as long as it is open.

export function startBackgroundLocation(): void {}

export function stopBackgroundLocation(): void {}
