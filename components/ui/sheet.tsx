import { SheetBody, type SheetBodyProps } from './sheet-body';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

export interface SheetProps extends SheetFrameProps, Pick<SheetBodyProps, 'title'> {
  /** Set it to false in `onClose`. */
  isOpen: boolean;
}

/**
 * Mounted only while `isOpen`, so the prop is the sheet's whole state. A sheet with a footer
 * composes SheetFrame and SheetBody itself, around the state that its content and footer share.
 */
export function Sheet({ isOpen, title, children, ...frame }: SheetProps) {
  if (!isOpen) return null;
  return (
    <SheetFrame {...frame}>
      <SheetBody title={title} onClose={frame.onClose}>
        {children}
      </SheetBody>
    </SheetFrame>
  );
}
