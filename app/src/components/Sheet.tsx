export { SheetHost } from './SheetHost';
export { SlidingSheet as Sheet } from './SlidingSheet';
