// A function cannot be a route parameter, so the action waits here while the paywall is open.
let gatedAction: (() => void) | undefined;

export function setGatedAction(action: (() => void) | undefined): void {
  gatedAction = action;
}

/** Returns the action that opened the paywall, at most once. */
export function takeGatedAction(): (() => void) | undefined {
  const action = gatedAction;
  gatedAction = undefined;
  return action;
}
