import { useRecyclingState } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import AppText from "../../components/AppText.js";
import Icon from "../../components/Icon.js";
import ListRow from "../../components/ListRow.js";
import RowMenu from "../../components/RowMenu.js";
import Tappable from "../../components/Tappable.js";
import { FIXED_LINE_FONT_SCALE, colours } from "../../theme.js";

const ACTION_WIDTH = 80;

/** A list row whose actions are behind a swipe and in its overflow menu. */
export default function SwipeRow({ id, actions, onPress, ...row }) {
  const swipeable = useRef(null);
  // The list reuses this row for other recipes, which must not inherit a swipe.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [id]);
  useEffect(() => {
    const shown = swipeable.current;
    return () => shown?.reset();
  }, [id]);

  const close = () => swipeable.current.close();

  const renderActions = () => (
    <View style={[styles.actions, { width: ACTION_WIDTH * actions.length }]}>
      {isSwiped &&
        actions.map((action) => (
          <Tappable
            key={action.label}
            onPress={() => {
              close();
              action.onPress();
            }}
            style={[styles.action, { backgroundColor: colours[action.tone] }]}
          >
            <Icon name={action.icon} size={20} color={colours.onControl} />
            <AppText
              size="detail"
              tone="onControl"
              strong
              maxFontSizeMultiplier={FIXED_LINE_FONT_SCALE}
            >
              {action.label}
            </AppText>
          </Tappable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      {/* A swipe by mouse ends in a click, which must not open the row. */}
      <ListRow
        {...row}
        onPress={() => isSwiped || onPress()}
        accessibilityActions={actions.map(({ label }) => ({
          name: label,
          label,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions
            .find(({ label }) => label === nativeEvent.actionName)
            ?.onPress()
        }
      >
        <RowMenu rowName={row.name} actions={actions} />
      </ListRow>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row" },
  action: { flex: 1, alignItems: "center", gap: 2 },
});
