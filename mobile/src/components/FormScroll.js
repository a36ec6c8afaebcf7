import { createContext, useContext, useMemo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { size, spacing } from '../styles/theme/spacing.js';

// The button that follows a field.
const ROOM_BELOW = size.control + spacing.xl;

const FormContext = createContext(null);

/** A ScrollView that keeps the field in use, its error and its button above the keyboard. */
export function FormScroll({ contentContainerStyle, children, ...props }) {
  const scroll = useRef(null);
  const content = useRef(null);
  const field = useRef(null);
  const visibleHeight = useRef(Infinity);

  const form = useMemo(() => {
    const reveal = () =>
      field.current?.current?.measureLayout(content.current, (_x, top, _width, height) => {
        const y = Math.min(top, top + height + ROOM_BELOW - visibleHeight.current);
        if (y > 0) scroll.current?.scrollTo({ y });
      });
    function focus(viewRef) {
      field.current = viewRef;
      reveal();
    }
    return { reveal, focus };
  }, []);

  return (
    <ScrollView
      ref={scroll}
      contentContainerStyle={{ flexGrow: 1 }}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={form.reveal}
      onLayout={({ nativeEvent }) => {
        visibleHeight.current = nativeEvent.layout.height;
        form.reveal();
      }}
      {...props}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <FormContext value={form}>{children}</FormContext>
      </View>
    </ScrollView>
  );
}

/** A function that a field calls with a ref to its view on focus, and with null on blur. */
export function useKeepInView() {
  const form = useContext(FormContext);
  return (view) => form?.focus(view);
}
