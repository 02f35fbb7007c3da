/** Steers a stand-in of the browser build from the address, as in `/?store=cancel&ads=slow`. */
export function browserSwitch(name: 'store' | 'ads'): string | null {
  return new URLSearchParams(window.location.search).get(name);
}
