import { memo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { swatchHex } from "../domain/colour.js";
import { colours } from "../theme.js";

const Glass = memo(function Glass({ hex, height }) {
  const edge = hex ? colours.foamEdge : colours.border;
  return (
    <View aria-hidden>
      <Svg width={(height * 32) / 46} height={height} viewBox="0 0 32 46">
        <Path
          testID="beer-colour"
          d="M2 10h28l-3.6 32.5a3 3 0 0 1-3 2.5H8.6a3 3 0 0 1-3-2.5z"
          fill={hex ?? colours.surface}
          stroke={hex ?? edge}
        />
        <Path
          d="M1.2 3a2 2 0 0 1 2-2h25.6a2 2 0 0 1 2 2L30 10H2z"
          fill={hex ? colours.foam : colours.surface}
          stroke={edge}
        />
        <Path
          d="M8 15l2.2 23"
          stroke={colours.ground}
          strokeOpacity={0.4}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

/** A glass in the beer's colour, or an empty one. The number beside it is its text equivalent. */
export default function BeerGlass({ srm, height = 46 }) {
  return <Glass hex={srm === null ? null : swatchHex(srm)} height={height} />;
}
