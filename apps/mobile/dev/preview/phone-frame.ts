const MAX_PHONE_WIDTH = 600;

export function needsPhoneFrame(): boolean {
  return window.self === window.top && window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads this page again in a frame, so that the app measures a phone's window on a desktop. */
export function showPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.id = 'phone';
  frame.title = 'App preview';
  frame.src = location.href;
  document.getElementById('root')?.append(frame);
}
