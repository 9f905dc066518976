import { createContext, useContext, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

import { spacing } from '../theme';

const FocusedFieldContext = createContext(null);

/**
 * A scroll view that keeps its focused TextField visible when the keyboard reduces its height.
 * iOS does not scroll on a resize. `component` replaces React Native's ScrollView.
 */
export function FormScrollView({ component: Component = ScrollView, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const focusedFieldRef = useRef(null);

  function scrollToFocusedField(event) {
    const viewportHeight = event.nativeEvent.layout.height;
    focusedFieldRef.current?.measureLayout(
      scrollViewRef.current.getInnerViewRef(),
      (_left, top, _width, height) => {
        // Of a field taller than the viewport, the label and input show rather than the hint.
        const offset = Math.min(top, top + height + spacing.sm - viewportHeight);
        scrollViewRef.current?.scrollTo({ y: Math.max(0, offset) });
      },
    );
  }

  return (
    <FocusedFieldContext value={focusedFieldRef}>
      <Component
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToFocusedField}
        {...scrollViewProps}
      />
    </FocusedFieldContext>
  );
}

/** Returns the ref for a field's view, which the nearest FormScrollView shows while `isFocused`. */
export function useFieldRef(isFocused) {
  const fieldRef = useRef(null);
  const focusedFieldRef = useContext(FocusedFieldContext);

  useEffect(() => {
    if (!isFocused || !focusedFieldRef) return undefined;
    const field = fieldRef.current;
    focusedFieldRef.current = field;
    return () => {
      if (focusedFieldRef.current === field) focusedFieldRef.current = null;
    };
  }, [isFocused, focusedFieldRef]);

  return fieldRef;
}
