// react-native-web's announceForAccessibility does nothing, so a hidden live region speaks instead.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('aria-live', 'assertive');
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announce(text: string): void {
  region.textContent = text;
}
