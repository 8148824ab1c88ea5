import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsCramped } from "../components/AppFrame.js";
import AppText from "../components/AppText.js";
import Icon from "../components/Icon.js";
import Tappable from "../components/Tappable.js";
import { FIXED_LINE_FONT_SCALE, colours, sizes } from "../theme.js";

export default function MainTabs({ sections, current, onChoose }) {
  const { bottom } = useSafeAreaInsets();
  const isCramped = useIsCramped();
  return (
    <View
      role="tablist"
      style={[styles.bar, !isCramped && { paddingBottom: bottom }]}
    >
      {Object.entries(sections).map(([name, { icon }]) => {
        const tone = name === current ? "control" : "quiet";
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={name === current}
            onPress={() => onChoose(name)}
            style={styles.section}
          >
            <Icon name={icon} color={colours[tone]} />
            <AppText
              size="detail"
              tone={tone}
              strong={name === current}
              maxFontSizeMultiplier={FIXED_LINE_FONT_SCALE}
            >
              {name}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", backgroundColor: colours.surface },
  section: { flex: 1, minHeight: sizes.header, alignItems: "center", gap: 2 },
});
