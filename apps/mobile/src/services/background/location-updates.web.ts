// A browser has no background location: a tab works for as long as it is open.

export const hasBackgroundLocation = false;

export function startLocationUpdates(): void {}

export function stopLocationUpdates(): void {}
