export { buildWidgetState } from './build-widget-state';
export * from './build-widget-timeline';
export * from './widget-taps';
export * from './widget-types';
