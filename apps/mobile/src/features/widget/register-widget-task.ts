export function registerWidgetTask(): void {
  return undefined;
}
