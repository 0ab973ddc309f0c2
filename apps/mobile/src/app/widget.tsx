export { WidgetScreen as default } from '../features/widget/widget-screen';
