// All that needs Reanimated, the gesture handler or the sheet library. Other folders import it through index.
export { SheetFrame, SheetProvider } from './SheetFrame';
export { Zoomable } from './Zoomable';
