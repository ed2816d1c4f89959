import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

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

  function handleResize(): void {
    if (shouldScrollToEnd) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={handleResize}
      onContentSizeChange={handleResize}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3 px-4 pb-6 pt-1"
    >
      {children}
    </ScrollView>
  );
}
