import {
  createContext,
  use,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
} from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { sizes } from "../theme.js";

const MARGIN = 8;

const KeepInViewContext = createContext(null);

/** A field with its label and message, kept in sight while it has the focus. */
export function FieldArea({ isFocused, ...props }) {
  const { watch, reveal } = use(KeepInViewContext);
  const area = useRef(null);
  useEffect(
    () => (isFocused ? watch(area.current) : undefined),
    [isFocused, watch],
  );
  return <View {...props} ref={area} onLayout={() => isFocused && reveal()} />;
}

/**
 * A padded scroll view, or the list given in `as`, that keeps the focused field
 * and its message in sight when the keyboard takes height away.
 */
export default function FieldScroll({ as: List, ref, ...props }) {
  const frame = useRef(null);
  const scroller = useRef(null);
  const field = useRef(null);
  const offset = useRef(0);
  useImperativeHandle(ref, () => scroller.current);

  const reveal = useCallback(() => {
    field.current?.measureInWindow((_x, top, _width, height) => {
      frame.current?.measureInWindow(
        (_frameX, frameTop, _frameWidth, frameHeight) => {
          const hidden = top + height + MARGIN - (frameTop + frameHeight);
          const distance = Math.min(hidden, top - frameTop);
          if (distance <= 0) return;
          scroller.current
            ?.getScrollResponder()
            .scrollTo({ y: offset.current + distance, animated: false });
        },
      );
    });
  }, []);

  const keepInView = useMemo(
    () => ({
      reveal,
      watch(view) {
        field.current = view;
        reveal();
        return () => {
          field.current = null;
        };
      },
    }),
    [reveal],
  );

  const Scroller = List ?? ScrollView;
  return (
    <KeepInViewContext value={keepInView}>
      <View ref={frame} onLayout={reveal} style={styles.frame}>
        <Scroller
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => {
            offset.current = nativeEvent.contentOffset.y;
          }}
          contentContainerStyle={styles.content}
          {...props}
        />
      </View>
    </KeepInViewContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { padding: sizes.gutter, gap: 12 },
});
