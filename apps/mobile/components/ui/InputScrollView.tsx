import { useFocusEffect } from 'expo-router';
import { useCallback, useImperativeHandle, useRef, type Ref } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

// Leaves room for the field's error or hint.
const FIELD_MARGIN = 36;

function revealFocusedInput(scrollView: ScrollView, scrollOffset: number): void {
  scrollView.getNativeScrollRef()?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
    TextInput.State.currentlyFocusedInput()?.measureInWindow(
      (_x, inputTop, _width, inputHeight) => {
        const topDistance = inputTop - viewportTop;
        const hiddenHeight = topDistance + inputHeight + FIELD_MARGIN - viewportHeight;
        // A field that is taller than the viewport keeps its first line in view.
        if (hiddenHeight > 0)
          scrollView.scrollTo({ y: scrollOffset + Math.min(hiddenHeight, topDistance) });
      },
    );
  });
}

/**
 * Scrolls the focused field into view once the keyboard has shrunk the viewport. iOS does not do
 * that for a multiline field, and does not allow for a pinned footer.
 */
export function InputScrollView({
  ref,
  ...props
}: Omit<ScrollViewProps, 'onScroll'> & { ref?: Ref<ScrollView> }) {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);

  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () => {
        if (scrollRef.current) revealFocusedInput(scrollRef.current, scrollOffset.current);
      });
      return () => subscription.remove();
    }, []),
  );

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
}
