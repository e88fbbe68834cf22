/** A phone's back button already reaches the navigator and the sheets. */
export function useBrowserBack(_steps: number, _onBack: () => void): void {}
