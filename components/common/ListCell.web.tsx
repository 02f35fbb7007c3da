import { useEffect, useRef, type ReactNode } from 'react';
import { InteractionManager, type LayoutRectangle } from 'react-native';

// Without a deadline, lists draw more rows only when the browser is idle, which Chromium may not report for seconds after a tap.
InteractionManager.setDeadline(16);

type Props = {
  index: number;
  onLayout(event: { nativeEvent: { layout: LayoutRectangle } }): void;
  onFocusCapture(): void;
  children: ReactNode;
};

/** The browser's own cell reports no move when a row above it goes or grows, and a size of 0 while hidden. */
export function ListCell({ index, onLayout, onFocusCapture, children }: Props) {
  const cell = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const node = cell.current!;
    const observer = new ResizeObserver(() => {
      const { offsetLeft: x, offsetTop: y, offsetWidth: width, offsetHeight: height } = node;
      if (width > 0) onLayout({ nativeEvent: { layout: { x, y, width, height } } });
    });
    observer.observe(node.parentElement!);
    return () => observer.disconnect();
  }, [index, onLayout]);
  return (
    <div ref={cell} onFocusCapture={onFocusCapture}>
      {children}
    </div>
  );
}
