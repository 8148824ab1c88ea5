import { useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import Tappable from "../../components/Tappable.js";
import { colours, sizes } from "../../theme.js";

// Leaves the previous tab in sight, which shows that the strip scrolls.
const PEEK = 96;

export default function SubTabs({ names, current, onChoose }) {
  const strip = useRef(null);
  const lefts = useRef({});

  function choose(name) {
    onChoose(name);
    strip.current.scrollTo({ x: Math.max(0, lefts.current[name] - PEEK) });
  }

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={strip}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {names.map((name) => {
          const isCurrent = name === current;
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={isCurrent}
              onPress={() => choose(name)}
              onLayout={({ nativeEvent }) => {
                lefts.current[name] = nativeEvent.layout.x;
              }}
              style={[styles.choice, isCurrent && styles.current]}
            >
              <AppText
                strong={isCurrent}
                tone={isCurrent ? "control" : "quiet"}
              >
                {name}
              </AppText>
            </Tappable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: colours.surface },
  choice: {
    minHeight: sizes.subTabs,
    paddingHorizontal: 13,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: "transparent",
  },
  current: { borderColor: colours.accent },
});
