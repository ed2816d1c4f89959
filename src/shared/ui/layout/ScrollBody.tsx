import { noop } from 'es-toolkit/function';
import { createContext, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View, type HostInstance, type LayoutChangeEvent } from 'react-native';

/** Leaves room for the label above a field. */
const INPUT_TOP_MARGIN = 36;
/** Leaves room for the hint or error under a field. */
const INPUT_BOTTOM_MARGIN = 32;

/** Tells the surrounding `ScrollBody` which input has the focus. */
export const FocusedInputContext = createContext<(input: HostInstance | null) => void>(noop);

interface ScrollBodyProps {
  /** Keeps the end in view when the content grows or the keyboard opens. */
  shouldScrollToEnd?: boolean;
}

/** The scrolling body of a screen whose content is not a long list. */
export function ScrollBody({
  shouldScrollToEnd = false,
  children,
}: PropsWithChildren<ScrollBodyProps>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<HostInstance | null>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  function measureFocusedInput(onMeasure: (top: number, height: number) => void): void {
    if (contentRef.current) {
      focusedInputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) =>
        onMeasure(top, height),
      );
    }
  }

  // iOS does not scroll to the focused input when the keyboard shrinks the viewport.
  function scrollDownToInput(top: number, height: number): void {
    const requiredTop = top + height + INPUT_BOTTOM_MARGIN - viewportRef.current.height;
    if (requiredTop > viewportRef.current.top) {
      scrollViewRef.current?.scrollTo({ y: Math.min(requiredTop, top), animated: false });
    }
  }

  // Only a new focus scrolls up, because the user may since have scrolled past the input.
  function handleFocus(input: HostInstance | null): void {
    focusedInputRef.current = input;
    measureFocusedInput((top, height) => {
      const labelTop = Math.max(0, top - INPUT_TOP_MARGIN);
      if (labelTop < viewportRef.current.top) {
        scrollViewRef.current?.scrollTo({ y: labelTop, animated: false });
      } else {
        scrollDownToInput(top, height);
      }
    });
  }

  function handleResize(): void {
    if (shouldScrollToEnd) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportRef.current.height = nativeEvent.layout.height;
    measureFocusedInput(scrollDownToInput);
    handleResize();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={handleLayout}
      onContentSizeChange={handleResize}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} className="gap-3 px-4 pb-6 pt-1">
        <FocusedInputContext value={handleFocus}>{children}</FocusedInputContext>
      </View>
    </ScrollView>
  );
}
